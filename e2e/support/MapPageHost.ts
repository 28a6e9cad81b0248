import type {Frame, Page} from '@playwright/test';
import {fromPageSchema, type FromPage} from '@skyperch/map/messages/fromPage';
import type {ToPage} from '@skyperch/map/messages/toPage';
import {buildPage} from '@skyperch/map/scripts/buildPage';

/** Resolves to null for a failed download. */
export type TileLoader = (url: string) => Promise<Buffer | null>;

/** Hosts the map page in a sandboxed iframe without the app. It serves the page's tile requests and records its messages. */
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
    await page.setContent('<iframe sandbox="allow-scripts" style="position: fixed; inset: 0; width: 100%; height: 100%; border: 0"></iframe>');
    await page.addScriptTag({content: "addEventListener('message', event => receiveMessage(event.data))"});
    await page.locator('iframe').evaluate(
      async (iframe, html) => {
        iframe.setAttribute('srcdoc', html);
        await new Promise(resolve => addEventListener('message', resolve, {once: true}));
      },
      await buildPage(),
    );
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
    if (message.type !== 'requestTile') return;
    const tile = await this.loadTile(message.url);
    this.sentTileBytes += tile?.length ?? 0;
    await this.send({type: 'tile', url: message.url, data: tile?.toString('base64') ?? null});
  }
}
