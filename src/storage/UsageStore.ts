import { subDays } from 'date-fns/subDays';
import { reaction } from 'mobx';

import {
  MAX_DAILY_COUNT,
  MAX_REPORT_AGE_DAYS,
  type UsageEvent,
  type UsageReport,
} from '../core/api/usage';
import { formatLocalDate } from '../core/records/localDate';
import { TaskQueue } from '../core/scheduling/TaskQueue';
import type { UsageSink } from '../services/usageSink';
import { Collection } from './Collection';
import type { Database } from './Database';
import { UPLOAD_DATE_RECORD_ID, UPLOAD_DATE_TABLE, USAGE_TABLE } from './schemas/usage';
import type { SettingsStore } from './SettingsStore';
import { createDelete, createPut } from './table';

/** Anonymous event counts for each local day. No method rejects, so a failure stops no screen. */
export class UsageStore {
  private readonly queue = new TaskQueue();

  private constructor(
    private readonly database: Database,
    private readonly settings: SettingsStore,
    private readonly reports: Collection<UsageReport>,
  ) {
    reaction(
      () => this.isEnabled,
      () => void this.tryRunTask(() => this.deleteExpiredReports()),
      { fireImmediately: true },
    );
  }

  static async load(database: Database, settings: SettingsStore): Promise<UsageStore> {
    return new UsageStore(database, settings, await Collection.load(database, USAGE_TABLE));
  }

  private get isEnabled(): boolean {
    return this.settings.current.analyticsOn;
  }

  async recordEvent(event: UsageEvent): Promise<void> {
    await this.tryRunTask(async () => {
      if (!this.isEnabled) return;
      const date = formatLocalDate(new Date());
      const counts = { ...this.reports.records.get(date)?.counts };
      counts[event] = Math.min(MAX_DAILY_COUNT, (counts[event] ?? 0) + 1);
      await this.database.commit([createPut(USAGE_TABLE, date, { date, counts })]);
      await this.deleteExpiredReports();
    });
  }

  /** Sends one report for each finished day, unless there was an attempt today. */
  async sendDueReports(sink: UsageSink): Promise<void> {
    const dueReports = await this.tryRunTask(() => this.claimDueReports());
    for (const report of dueReports ?? []) {
      if (!this.isEnabled) return;
      try {
        await sink.sendReport(report);
      } catch {
        // The report stays in the store for the next day's attempt.
        continue;
      }
      await this.tryRunTask(() => this.database.commit([createDelete(USAGE_TABLE, report.date)]));
    }
  }

  /** Records today's attempt before it is made, so that a crash cannot cause a second one. */
  private async claimDueReports(): Promise<UsageReport[]> {
    await this.deleteExpiredReports();
    const today = formatLocalDate(new Date());
    const dueReports = [...this.reports.records.values()].filter(({ date }) => date < today);
    if (dueReports.length === 0) return [];

    const uploadDates = await this.database.readRecords(UPLOAD_DATE_TABLE);
    if (uploadDates.get(UPLOAD_DATE_RECORD_ID) === today) return [];
    await this.database.commit([createPut(UPLOAD_DATE_TABLE, UPLOAD_DATE_RECORD_ID, today)]);
    return dueReports;
  }

  /** With usage counts switched off, every report is expired. */
  private deleteExpiredReports(): Promise<void> {
    const oldestDate = formatLocalDate(subDays(new Date(), MAX_REPORT_AGE_DAYS));
    const dates = [...this.reports.records.keys()].sort();
    const recentDates = dates.filter((date) => date >= oldestDate).slice(-MAX_REPORT_AGE_DAYS);
    const expiredDates = dates.filter((date) => !this.isEnabled || !recentDates.includes(date));
    return this.database.tryCommit(expiredDates.map((date) => createDelete(USAGE_TABLE, date)));
  }

  /** Resolves to undefined if `task` rejects. */
  private async tryRunTask<T>(task: () => Promise<T>): Promise<T | undefined> {
    try {
      return await this.queue.runTask(() => this.database.runExclusively(task));
    } catch (error) {
      console.warn('Usage counts could not be updated:', error);
      return undefined;
    }
  }
}
