/** Work that runs once per interval across all processes on one database. Throwing makes it back off. */
export interface RecurringJob {
  name: string;
  interval: number;
  /** The signal fires when this process shuts down. */
  run: (signal: AbortSignal) => Promise<void>;
}
