import type {Page} from '@playwright/test';
import {fromPageSchema, type FromPage} from '@skyperch/map/messages/fromPage';
import type {ToPage} from '@skyperch/map/messages/toPage';

type TileSource = (url: string) => Promise<Buffer | null>;

/** Plays the app's part for the map page alone: holds it in a sandboxed frame, answers for its tiles and keeps what it says. */
export class MapPageHost {
  private readonly messages: FromPage[] = [];

  private constructor(private readonly page: Page) {}

  static async open(page: Page, html: string, tiles: TileSource): Promise<MapPageHost> {
    const host = new MapPageHost(page);
    await page.exposeFunction('receiveMessage', (text: string) => host.receiveMessage(fromPageSchema.parse(JSON.parse(text)), tiles));
    await page.setContent('<iframe sandbox="allow-scripts" style="position: fixed; inset: 0; width: 100%; height: 100%; border: 0"></iframe>');
    await page.addScriptTag({content: "addEventListener('message', event => receiveMessage(event.data))"});
    await page.locator('iframe').evaluate(async (frame, document) => {
      frame.setAttribute('srcdoc', document);
      await new Promise(resolve => addEventListener('message', resolve, {once: true}));
    }, html);
    return host;
  }

  async send(...messages: ToPage[]): Promise<void> {
    const texts = messages.map(message => JSON.stringify(message));
    await this.page.evaluate(all => all.forEach(text => frames[0].postMessage(text, '*')), texts);
  }

  getMessages<Type extends FromPage['type']>(type: Type): Extract<FromPage, {type: Type}>[] {
    return this.messages.filter((message): message is Extract<FromPage, {type: Type}> => message.type === type);
  }

  private async receiveMessage(message: FromPage, tiles: TileSource): Promise<void> {
    this.messages.push(message);
    if (message.type === 'requestTile') await this.send({type: 'tile', url: message.url, data: (await tiles(message.url))?.toString('base64') ?? null});
  }
}
