import { formatLocalDate } from '../../core/records/localDate';
import { countDaysUntilReview, estimateMinutes } from '../../core/review/todayPlan';
import { t } from '../../i18n/i18n';
import type { Stores } from '../../storage/stores';
import { getTodayPlan, getTodaySources, isTodayDone } from '../../storage/todayQueries';

/** The text of the Today card. It counts one session, never the whole backlog. */
export interface TodayStatus {
  readonly summary: string;
  readonly detail?: string;
  /** Absent if there is nothing to start. */
  readonly actionLabel?: string;
  /** True while the day's review is still to do. */
  readonly isDue: boolean;
}

export function getTodayStatus(stores: Stores, date: Date): TodayStatus {
  const { history } = stores.sessions;
  const plan = getTodayPlan(stores, date);
  const count = plan.reviewItems.length;
  const newCount = plan.newItems.length;
  const isDone = isTodayDone(stores, date);

  if (count === 0) {
    const dayCount = countDaysUntilReview(history, getTodaySources(stores), formatLocalDate(date));
    return {
      summary: isDone ? t('today.done') : t('today.nothingDue'),
      detail: dayCount === Infinity ? undefined : t('today.nextReview', { count: dayCount }),
      actionLabel: newCount > 0 ? t('today.learnNew', { count: newCount }) : undefined,
      isDue: false,
    };
  }
  if (isDone) {
    return {
      summary: t('today.done'),
      detail: t('today.moreReady'),
      actionLabel: t('today.practiseMore'),
      isDue: false,
    };
  }
  return {
    summary:
      newCount > 0
        ? t('today.reviewAndNewCount', { count, newCount })
        : t('today.reviewCount', { count }),
    detail: t('today.minutes', { count: estimateMinutes(plan, history) }),
    actionLabel: t('today.start'),
    isDue: true,
  };
}
