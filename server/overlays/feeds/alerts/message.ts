import {shapeSchema, type PropertiesOf, type TextSection} from '@skyperch/domain/overlays/overlay';
import {instantSchema, toIsoTime} from '@skyperch/domain/time';
import {knotsFromMph, optional, textField} from '@skyperch/server/overlays/parsing/fields';
import type {FeedRecord} from '@skyperch/server/overlays/polling/feed';
import {z} from 'zod';

const ENDING_ACTIONS = ['CAN', 'UPG'];
const VTEC = /\/([OTEX])\.([A-Z]{3})\.([A-Z]{4})\.([A-Z]{2}\.[A-Z])\.(\d{4})\./;

const fieldsSchema = z.object({
  id: textField,
  event: textField,
  status: textField.toLowerCase(),
  messageType: textField.toLowerCase(),
  sent: instantSchema,
  onset: optional(instantSchema),
  expires: instantSchema,
  ends: optional(instantSchema),
  areaDesc: optional(textField),
  senderName: optional(textField),
  headline: optional(textField),
  description: optional(textField),
  instruction: optional(textField),
  affectedZones: optional(z.array(z.string())),
  references: optional(z.array(z.object({identifier: z.string()}))),
  parameters: optional(z.record(z.string(), z.array(z.coerce.string()).catch([]))),
});
type Fields = z.infer<typeof fieldsSchema>;
const featureSchema = z.object({geometry: shapeSchema.nullish(), properties: fieldsSchema});

/** An alert as sent. Most have no shape of their own, only zones. */
export interface Message extends Omit<FeedRecord, 'shape'>, Partial<Pick<FeedRecord, 'shape'>> {
  properties: PropertiesOf<'alert'>;
  sections: TextSection[];
  zones: string[];
  /** The keys of the earlier messages that it follows up. */
  references: string[];
  /** It only announces that the alert was cancelled or upgraded. */
  isEnding: boolean;
  /** One office's share of a tornado or severe thunderstorm watch. */
  isWatchPiece: boolean;
}

function layerOf(event: string): string {
  if (/warning$|emergency|evacuation/i.test(event)) return 'warnings';
  return /watch$/i.test(event) ? 'watches' : 'advisories';
}

/** Reads "1.50", "Up to .75" and "60 MPH". Zero stands for none. */
function parseAmount(text = ''): number | undefined {
  const amount = Number(/[\d.]+/.exec(text)?.[0]);
  return Number.isFinite(amount) && amount > 0 ? amount : undefined;
}

function describeThreat({parameters = {}}: Fields): Pick<Message['properties'], 'emergency' | 'damageThreat' | 'tornado' | 'hailInches' | 'gustKt' | 'motion'> {
  const tag = (name: string): string | undefined => parameters[name]?.[0]?.trim().toLowerCase();
  const damageThreat = tag('tornadoDamageThreat') ?? tag('flashFloodDamageThreat') ?? tag('thunderstormDamageThreat');
  const gust = parseAmount(tag('maxWindGust'));
  const motion = /(\d{3})deg\.\.\.(\d{1,3})kt/.exec(tag('eventMotionDescription') ?? '');
  return {
    emergency: damageThreat === 'catastrophic',
    damageThreat,
    tornado: tag('tornadoDetection'),
    hailInches: parseAmount(tag('maxHailSize')),
    gustKt: gust && tag('maxWindGust')?.includes('mph') ? knotsFromMph(gust) : gust,
    motion: motion ? {heading: (Number(motion[1]) + 180) % 360, speedKt: Number(motion[2])} : undefined,
  };
}

/** Returns nothing for a test or an exercise. */
export function parseMessage(item: unknown): Message[] {
  const {geometry, properties: fields} = featureSchema.parse(item);
  // An upgrade can carry two codes: one ends the old event, and the other starts this one.
  const codes = (fields.parameters?.VTEC ?? []).map(code => VTEC.exec(code.toUpperCase())).filter(code => code !== null);
  const [, productClass, action, office, phenomenon, number] = codes.find(code => !ENDING_ACTIONS.includes(code[2])) ?? codes.at(0) ?? [];
  if (fields.status !== 'actual' || productClass === 'T') return [];

  const {id, event, sent, onset = sent, ends = fields.expires, areaDesc = '', senderName = ''} = fields;
  const references = (fields.references ?? []).map(reference => reference.identifier);
  const isWatchPiece = phenomenon === 'TO.A' || phenomenon === 'SV.A';
  const eventId = number ? `${isWatchPiece ? 'KWNS' : office}.${phenomenon}.${number}` : (references.at(0) ?? id);
  const threat = describeThreat(fields);
  const title = `${event}${isWatchPiece ? ` ${Number(number)}` : ''}${threat.emergency ? ': Emergency' : ''}`;
  const sections = [{heading: fields.headline ?? event, text: fields.description ?? areaDesc}, ...(fields.instruction ? [{heading: 'What to do', text: fields.instruction}] : [])];
  return [
    {
      layerId: layerOf(event),
      key: id,
      series: eventId,
      validFrom: sent,
      validTo: ends,
      shape: geometry ?? undefined,
      properties: {kind: 'alert', title, event, eventId, area: areaDesc, office: senderName, startsAt: toIsoTime(onset), endsAt: toIsoTime(ends), ...threat},
      sections,
      zones: fields.affectedZones ?? [],
      references,
      isEnding: fields.messageType === 'cancel' || ENDING_ACTIONS.includes(action),
      isWatchPiece,
    },
  ];
}

/** When later messages have spoken for all of a message's zones. A cancellation for only some of them leaves it standing. */
function supersededAt(message: Message, followUps: Message[]): number {
  const remaining = new Set(message.zones);
  const last = followUps.find(followUp => {
    followUp.zones.forEach(zone => remaining.delete(zone));
    return remaining.size === 0 || (followUp.shape !== undefined && !followUp.isEnding && followUp.series === message.series);
  });
  return last?.validFrom ?? Infinity;
}

/** Ends each message where its follow-ups take over, and leaves out those that only announce an end. */
export function applyFollowUps(messages: Message[]): Message[] {
  const followUps = new Map<string, Message[]>(messages.map(message => [message.key, []]));
  for (const message of messages.toSorted((a, b) => a.validFrom - b.validFrom)) message.references.forEach(key => followUps.get(key)?.push(message));
  return messages.filter(message => !message.isEnding).map(message => ({...message, validTo: Math.min(message.validTo, supersededAt(message, followUps.get(message.key) ?? []))}));
}
