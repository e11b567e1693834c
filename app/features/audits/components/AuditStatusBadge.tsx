import type { Audit } from '@app/api/generated';
import { Badge, type BadgeTone } from '@app/components/Badge';

const STATUS_BADGES: Record<Audit['status'], { label: string; tone: BadgeTone }> = {
  open: { label: 'Open', tone: 'accent' },
  closed: { label: 'Closed', tone: 'warning' },
  applied: { label: 'Applied', tone: 'silver' },
};

export function AuditStatusBadge({ status }: Pick<Audit, 'status'>) {
  return <Badge {...STATUS_BADGES[status]} />;
}
