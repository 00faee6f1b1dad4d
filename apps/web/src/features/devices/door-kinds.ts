import type { DoorKind } from '@foyer/contracts/door-settings';
import {
  Bike,
  Car,
  DoorClosed,
  DoorOpen,
  Dumbbell,
  Fence,
  type LucideIcon,
  Package,
  Waves,
  Wrench,
} from 'lucide-react';

export const DOOR_KIND_APPEARANCES: Record<DoorKind, { label: string; icon: LucideIcon }> = {
  entrance: { label: 'Entrance', icon: DoorOpen },
  gate: { label: 'Gate', icon: Fence },
  garage: { label: 'Garage', icon: Car },
  gym: { label: 'Gym', icon: Dumbbell },
  pool: { label: 'Pool', icon: Waves },
  bike_room: { label: 'Bike room', icon: Bike },
  package_room: { label: 'Package room', icon: Package },
  utility: { label: 'Utility room', icon: Wrench },
  other: { label: 'Other', icon: DoorClosed },
};
