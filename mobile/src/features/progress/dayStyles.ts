import type { DayStatus } from '@/domain/statistics/calendar';
import type { ColorName } from '@/theme/tokens';

interface DayStyle {
  /** Follows the day's name in its screen-reader label. */
  description: string;
  className: string;
  textColor: ColorName;
}

export const DAY_STYLES: Record<DayStatus, DayStyle> = {
  studied: { description: 'studied', className: 'bg-warning', textColor: 'on-fill' },
  pending: {
    description: 'not studied yet',
    className: 'border-2 border-dashed border-warning-edge',
    textColor: 'warning-text',
  },
  missed: { description: 'not studied', className: 'bg-background', textColor: 'muted' },
  future: { description: 'still to come', className: '', textColor: 'muted' },
};
