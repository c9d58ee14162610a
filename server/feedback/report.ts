import type {FeedbackRequest} from '../../domain/contract/feedback';
import {REGIONS} from '../../domain/regions';
import {taiwanInstant, taiwanTime} from '../../domain/taiwanTime';
import type {Queryable} from '../database/pool';

type Message = FeedbackRequest & {createdAt: string; total: number};

// Control characters can move the cursor or run terminal commands; direction marks reorder a line.
const UNPRINTABLE = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;

const printable = (text: string) =>
  text.replace(
    UNPRINTABLE,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

function format({createdAt, kind, regionCode, facilityName, message}: Message) {
  const {date, clock} = taiwanTime(createdAt);
  const region = regionCode && REGIONS[regionCode].name;
  const heading = [`${date} ${clock}`, kind, region, facilityName]
    .filter(Boolean)
    .join('  ');
  // Quoted, so that no line of a message can pass for a heading.
  const lines = message.split(/\r?\n/).map(line => `> ${line}`);
  return [heading, ...lines].map(printable).join('\n');
}

/** The newest feedback, as text that is safe to print. `since` is a date in Taiwan. */
export async function feedbackReport(
  db: Queryable,
  {since, limit}: {since?: string; limit: number},
): Promise<string> {
  const {rows} = await db.query<Message>(
    `SELECT kind, facility_name AS "facilityName", region_code AS "regionCode", message,
       created_at AS "createdAt",
       (SELECT count(*)::integer FROM feedback WHERE created_at >= $1) AS total
     FROM feedback WHERE created_at >= $1
     ORDER BY created_at DESC LIMIT $2`,
    [since ? taiwanInstant(since) : '-infinity', limit],
  );
  const count = `Showing ${rows.length} of ${rows[0]?.total ?? 0}, newest first, in Taiwan time.`;
  return [...rows.map(format), count].join('\n\n');
}
