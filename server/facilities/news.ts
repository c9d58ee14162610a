import type {NewsItem} from '../../domain/contract/facility';
import {statement} from '../database/statement';

const MAX_NEWS_ITEMS = 20;

/** What an online place has published by now: pinned items first, then the newest. */
export const loadNews = statement<[facilityId: string, now: Date], NewsItem>(
  'load-news',
  `SELECT news_items.id, facility_id AS "facilityId", text, pinned,
          published_at AS "publishedAt"
   FROM news_items
   JOIN online_facilities ON online_facilities.id = facility_id
   WHERE facility_id = $1 AND published_at <= $2
   ORDER BY pinned DESC, published_at DESC, news_items.id
   LIMIT ${MAX_NEWS_ITEMS}`,
);
