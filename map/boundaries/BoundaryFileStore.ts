import type {Send} from '@skyperch/map/bridge';
import type {BoundaryFileName} from '@skyperch/map/messages/boundaryFiles';

type FileState = {status: 'pending' | 'failed'} | {status: 'loaded'; text: string};

/** Requests each boundary file from the app once. Dispatches `change` on each response. */
export class BoundaryFileStore extends EventTarget {
  private readonly files = new Map<BoundaryFileName, FileState>();

  constructor(private readonly send: Send) {
    super();
  }

  /** Returns undefined until the file has loaded. The first call requests it. */
  getText(name: BoundaryFileName): string | undefined {
    const file = this.files.get(name);
    if (!file) this.requestFile(name);
    return file?.status === 'loaded' ? file.text : undefined;
  }

  receiveFile(name: BoundaryFileName, text: string | null): void {
    this.files.set(name, text === null ? {status: 'failed'} : {status: 'loaded', text});
    this.dispatchEvent(new Event('change'));
  }

  retryFailedFiles(): void {
    for (const [name, {status}] of this.files) if (status === 'failed') this.requestFile(name);
  }

  hasPendingFiles(): boolean {
    return [...this.files.values()].some(({status}) => status === 'pending');
  }

  waitForChange(): Promise<Event> {
    return new Promise(resolve => this.addEventListener('change', resolve, {once: true}));
  }

  private requestFile(name: BoundaryFileName): void {
    this.files.set(name, {status: 'pending'});
    this.send({type: 'requestBoundaryFile', name});
  }
}
