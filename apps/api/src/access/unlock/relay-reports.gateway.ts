import { EventEmitter } from 'node:events';
import type { AccessMethod, RelayStatus } from '@foyer/contracts/access-events';
import {
  DOOR_CONTROLLER_NAMESPACE,
  type RelayReport,
  relayReportSchema,
} from '@foyer/contracts/door-controllers';
import type { BeforeApplicationShutdown } from '@nestjs/common';
import {
  ConnectedSocket,
  MessageBody,
  type OnGatewayInit,
  WebSocketGateway,
} from '@nestjs/websockets';
import type { Namespace } from 'socket.io';
import { ClockSyncService } from '#platform/clock/clock-sync.service';
import { SocketEvent } from '#platform/realtime/acknowledgements';
import { AccessEventsService } from '../access-events/access-events.service';
import type { AccessEventRow } from '../access-events/access-events.tables';
import type { ControllerSocket } from '../door-controllers/controller-sockets';

const FORWARDED_REPORT_EVENT = 'relay:forwarded-report';

/** Stores controllers' relay reports and hands each to the request that waits for it. */
@WebSocketGateway({ namespace: DOOR_CONTROLLER_NAMESPACE })
export class RelayReportsGateway implements OnGatewayInit, BeforeApplicationShutdown {
  /** Event names are AccessEvent ids. */
  private readonly reportEmitter = new EventEmitter<
    Record<string, [RelayStatus]>
  >().setMaxListeners(0);
  private readonly pendingReports = new Set<Promise<unknown>>();
  private readonly methodByAwaitedEventId = new Map<string, AccessMethod>();

  constructor(
    private readonly accessEvents: AccessEventsService,
    private readonly clockSync: ClockSyncService,
  ) {}

  afterInit(namespace: Namespace): void {
    namespace.on(FORWARDED_REPORT_EVENT, (report: RelayReport) =>
      this.reportEmitter.emit(report.eventId, report.relayStatus),
    );
    // A controller would check new expiries against the old time. Reconnecting makes it resample.
    this.clockSync.events.on('step', () => namespace.disconnectSockets(true));
  }

  @SocketEvent('relay:report')
  async handleReport(
    @ConnectedSocket() socket: ControllerSocket,
    @MessageBody({ schema: relayReportSchema }) report: RelayReport,
  ): Promise<void> {
    const { doorId } = socket.data;
    const method = this.methodByAwaitedEventId.get(report.eventId);
    const settledEvent = await this.accessEvents.applyRelayReport(doorId, report, method);
    if (!settledEvent) return;
    const hadLocalListener = this.reportEmitter.emit(report.eventId, report.relayStatus);
    if (!hadLocalListener) socket.nsp.serverSideEmit(FORWARDED_REPORT_EVENT, report);
  }

  /** Resolves with the stored report's status, or with undefined after `timeoutMs`. */
  waitForReport(
    { id: eventId, method }: AccessEventRow,
    timeoutMs: number,
  ): Promise<RelayStatus | undefined> {
    this.methodByAwaitedEventId.set(eventId, method);
    const pendingReport = new Promise<RelayStatus | undefined>((resolve) => {
      const finishWaiting = (relayStatus?: RelayStatus): void => {
        clearTimeout(timer);
        this.reportEmitter.off(eventId, finishWaiting);
        this.pendingReports.delete(pendingReport);
        this.methodByAwaitedEventId.delete(eventId);
        resolve(relayStatus);
      };
      const timer = setTimeout(finishWaiting, timeoutMs);
      this.reportEmitter.on(eventId, finishWaiting);
    });
    this.pendingReports.add(pendingReport);
    return pendingReport;
  }

  /** Keeps controllers connected until the unlocks in progress have their reports. */
  async beforeApplicationShutdown(): Promise<void> {
    await Promise.all(this.pendingReports);
  }
}
