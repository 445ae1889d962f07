import { COMMAND_TYPES, LOCATION_OUTCOMES, type AuditEvent } from '@fdm/contract';
import { ACTION_LOOKS } from '@/lib/constants/activity';
import { COMMAND_LOOKS } from '@/lib/constants/commands';
import { LOCATION_LABELS } from '@/lib/constants/devices';
import { formatCount } from './format';

type Value = AuditEvent['detail'][string] | undefined;

const FIELD_LABELS: Partial<Record<string, string>> = {
  name: 'Name',
  displayName: 'Name',
  ownerLabel: 'Label',
  email: 'Email',
  role: 'Role',
  platformRelease: 'Platform release',
  eraseCapPerHour: 'Erases an hour',
  retireCapPerHour: 'Retirements an hour',
};

function titleOf({ action, detail }: AuditEvent): string {
  const { label } = ACTION_LOOKS[action];
  if (action === 'line.added' && typeof detail.count === 'number')
    return `${formatCount(detail.count, 'line')} registered`;
  if (!action.startsWith('command.')) return label;
  const type = COMMAND_TYPES.find((known) => known === detail.type);
  if (type === 'erase' && action === 'command.done') return 'Erase started on the phone; silent since';
  return (type ? COMMAND_LOOKS[type].label : 'Command') + label;
}

function valueOf({ action }: AuditEvent, value: Value): string {
  if (typeof value === 'boolean') return value ? 'On' : 'Off';
  const outcome = action === 'device.location_changed' && LOCATION_OUTCOMES.find((known) => known === value);
  return outcome ? LOCATION_LABELS[outcome] : String(value ?? 'Not set');
}

function noteOf(event: AuditEvent): string | null {
  const { action, detail } = event;
  if (detail.error) return String(detail.error);
  if (action === 'cap.reached') return `A request to ${String(detail.type)} it was refused`;
  if (action === 'device.retired' && detail.held) return 'Missing, so not released';
  if (!('to' in detail)) return null;
  const field = FIELD_LABELS[String(detail.field)];
  return `${field ? `${field}: ` : ''}${valueOf(event, detail.from)} → ${valueOf(event, detail.to)}`;
}

/** A phone bears its owner's label, but whoever holds it may be a thief, so its reports name nobody. */
function actorOf({ action, actorId, actorName, deviceId }: AuditEvent): string | null {
  if (actorId !== null && actorId === deviceId) return 'reported by the phone';
  if (actorName) return `by ${actorName}`;
  return deviceId === null || action === 'device.purged' ? 'by the platform operator' : null;
}

export function describeEvent(event: AuditEvent): {
  title: string;
  note: string | null;
  actor: string | null;
} {
  return { title: titleOf(event), note: noteOf(event), actor: actorOf(event) };
}
