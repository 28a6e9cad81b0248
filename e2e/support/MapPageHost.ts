import {expect, type Frame, type Page} from '@playwright/test';
import type {BoundaryFileName} from '@skyperch/map/messages/boundaryFiles';
import {fromPageSchema, type FromPage} from '@skyperch/map/messages/fromPage';
import type {ToPage} from '@skyperch/map/messages/toPage';
import {readFile} from 'node:fs/promises';

/** Resolves to null for a failed download. */
export type TileLoader = (url: string) => Promise<Buffer | null>;

/** Hosts the built map page in a sandboxed iframe without the app. It serves the page's requests and records its messages. */
export class MapPageHost {
  sentTileBytes = 0;
  private readonly messages: FromPage[] = [];

  private constructor(
    readonly page: Page,
    private readonly loadTile: TileLoader,
  ) {}

  static async open(page: Page, loadTile: TileLoader): Promise<MapPageHost> {
    const host = new MapPageHost(page, loadTile);
    await page.exposeFunction('receiveMessage', (text: string) => host.receiveMessage(fromPageSchema.parse(JSON.parse(text))));
    await page.goto(new URL('mapPageHost.html', import.meta.url).href);
    // A sandboxed iframe runs in another process, which can learn its size after the load event.
    await host.mapFrame.waitForFunction(() => innerWidth > 0);
    await expect.poll(() => host.getMessages('ready')).toHaveLength(1);
    return host;
  }

  get mapFrame(): Frame {
    return this.page.mainFrame().childFrames()[0];
  }

  async send(...messages: ToPage[]): Promise<void> {
    await this.page.evaluate(
      texts => texts.forEach(text => frames[0].postMessage(text, '*')),
      messages.map(message => JSON.stringify(message)),
    );
  }

  getMessages<Type extends FromPage['type']>(type: Type): Extract<FromPage, {type: Type}>[] {
    return this.messages.filter((message): message is Extract<FromPage, {type: Type}> => message.type === type);
  }

  private async receiveMessage(message: FromPage): Promise<void> {
    this.messages.push(message);
    if (message.type === 'requestTile') await this.sendTile(message.url);
    if (message.type === 'requestBoundaryFile') await this.sendBoundaryFile(message.name);
  }

  private async sendTile(url: string): Promise<void> {
    const tile = await this.loadTile(url);
    this.sentTileBytes += tile?.length ?? 0;
    await this.send({type: 'tile', url, data: tile?.toString('base64') ?? null});
  }

  private async sendBoundaryFile(name: BoundaryFileName): Promise<void> {
    const text = await readFile(new URL(import.meta.resolve(`@skyperch/map/data/${name}.mapdata`)), 'utf8');
    await this.send({type: 'boundaryFile', name, text});
  }
}
