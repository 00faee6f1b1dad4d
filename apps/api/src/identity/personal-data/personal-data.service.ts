import type { RetentionPreview } from '@foyer/contracts/retention';
import type { User } from '@foyer/contracts/users';
import { Injectable } from '@nestjs/common';
import type { SQL } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import { TransactionalEvent } from '#platform/database/transactional-event';

/** One person, in one or all of their communities. The ids cover current and ended memberships. */
export interface DataSubject {
  userId: string;
  membershipIds: string[];
  communityIds: string[];
}

export interface ErasedPerson extends DataSubject, Pick<User, 'email' | 'phone'> {
  /** One for each membership that had a unit. */
  residences: { unitId: string; nameOnRecord: string }[];
}

export interface RetentionScope {
  communityId: string;
  /** Whatever happened or ended before this time is past the retention period. */
  cutoff: Date;
}

export interface RetentionBatch extends RetentionScope {
  batchSize: number;
}

export interface RetentionRule {
  /** Returns how many rows it erased. It is called in new transactions until that is 0. */
  eraseBatch: (transaction: Transaction, batch: RetentionBatch) => Promise<number>;
  /** Tells a manager what a period would erase. */
  preview?: {
    fieldName: keyof RetentionPreview;
    countRows: (executor: Executor, scope: RetentionScope) => Promise<number>;
  };
}

/** The rows go to the person as they are: select no secret, and nothing about anyone else. */
export type ExportLoader = (executor: Executor, subject: DataSubject) => Promise<object[]>;

/** Where each module that stores personal data registers its part of erasure, retention and export. */
@Injectable()
export class PersonalDataService {
  /** Precedes personErased, while every name is still readable. */
  readonly erasureStarted = new TransactionalEvent<DataSubject>();
  /**
   * Published by an account's deletion, a manager's erasure and the retention period, after the
   * memberships have ended. It is repeated with each email address and phone number that the
   * account has replaced, so handlers must be idempotent.
   */
  readonly personErased = new TransactionalEvent<ErasedPerson>();

  readonly communityExports = new Map<string, ExportLoader>();
  readonly accountExports = new Map<string, ExportLoader>();
  readonly retentionRules: RetentionRule[] = [];
  readonly retentionExemptions: ((communityId: string) => SQL)[] = [];

  registerExport(sectionName: string, loader: ExportLoader): void {
    this.communityExports.set(sectionName, loader);
  }

  /** For data that belongs to no single community, and so never reaches a manager. */
  registerAccountExport(sectionName: string, loader: ExportLoader): void {
    this.accountExports.set(sectionName, loader);
  }

  registerRetentionRule(rule: RetentionRule): void {
    this.retentionRules.push(rule);
  }

  /** A former resident outlasts the retention period while this condition on `memberships` and `users` holds. */
  registerRetentionExemption(buildCondition: (communityId: string) => SQL): void {
    this.retentionExemptions.push(buildCondition);
  }
}
