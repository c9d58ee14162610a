import {DAY_MS} from '../../domain/taiwanTime';
import type {Queryable} from '../../server/database/pool';
import {createRandom} from '../random';

// None gives a time or a price: on real data these stand under a real clinic's name.
const NEWS = [
  '已開放線上預約，並可即時查詢看診進度，請多加利用。',
  '初診請攜帶健保卡與身分證件，並提早十分鐘到櫃檯報到。',
  '過號請先至櫃檯報到，我們會儘快為您安排看診。',
  '有發燒或咳嗽症狀者，進入診所請配戴口罩，謝謝您的配合。',
  '預約後若無法前來，請提早取消，把名額留給需要的人。',
  '看診時請帶著正在服用的藥物或藥袋，方便醫師確認用藥。',
  '近日候診人數較多，出門前可先查看目前號碼，減少現場等候。',
  '如需診斷證明或收據副本，請於掛號時告知櫃檯。',
];

/** One to three items a clinic; the newest is pinned for about half. */
export async function publishNews(db: Queryable, ids: string[], now: number) {
  const items = ids.flatMap(id => {
    const random = createRandom(`news ${id}`);
    const first = random.int(0, NEWS.length - 1);
    return Array.from({length: random.int(1, 3)}, (_, age) => ({
      facility_id: id,
      text: NEWS[(first + age * 3) % NEWS.length],
      pinned: age === 0 && random.chance(0.5),
      published_at: new Date(now - random.between(age, age + 1) * 9 * DAY_MS),
    }));
  });
  await db.query(
    `INSERT INTO news_items (facility_id, text, pinned, published_at)
     SELECT facility_id, text, pinned, published_at
     FROM json_populate_recordset(NULL::news_items, $1)`,
    [JSON.stringify(items)],
  );
}
