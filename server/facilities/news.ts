import type {NewsItem} from '../../domain/contract/facility';
import type {Queryable} from '../database/pool';

const MAX_NEWS_ITEMS = 20;

/** What an online place has published by now: pinned items first, then the newest. */
export async function loadNews(db: Queryable, facilityId: string, now: Date) {
  const {rows} = await db.query<NewsItem>({
    name: 'load-news',
    text: `
      SELECT news_items.id, facility_id AS "facilityId", text, pinned,
             published_at AS "publishedAt"
      FROM news_items
      JOIN online_facilities ON online_facilities.id = facility_id
      WHERE facility_id = $1 AND published_at <= $2
      ORDER BY pinned DESC, published_at DESC, news_items.id
      LIMIT ${MAX_NEWS_ITEMS}`,
    values: [facilityId, now],
  });
  return rows;
}
