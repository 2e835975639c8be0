import pg from 'pg';

// Each statement takes the course's id, and those in SIZED also how many to make. A hash of the
// ids decides who does what, so that the records vary.
const SIZED = {
  students: `
    with people as (
      insert into users (email, display_name, named, verified, created_at)
      select n || '.' || left($1::uuid::text, 8) || '@school.example', 'Student ' || n, true, true, now()
      from generate_series(1, $2) as n returning id)
    insert into memberships (course_id, user_id, role, added_at)
    select $1, id, 'student', now() - interval '1 year' from people`,
  sessions: `
    insert into sessions (course_id, starts_at, duration_min, state, went_live_at, ended_at)
    select $1, at, 60, 'ended', at, at + interval '1 hour' from generate_series(1, $2) as n,
      lateral (select date_trunc('hour', now()) - n * interval '2 days') as start (at)`,
  activities: `
    insert into activities (course_id, type, title, total_points, state, created_at, launched_at)
    select $1, 'quiz', 'Quiz ' || n, 10, case when n % 5 = 0 then 'closed' else 'released' end, at, at
    from generate_series(1, $2) as n, lateral (select now() - ($2 - n) * interval '1 day') as start (at)`,
};

const SEATS = `seats join sessions on sessions.id = session_id and course_id = $1,
  lateral (select abs(hashtext(session_id::text || user_id) % 100)) as draw (lot)`;

const RECORDS = [
  `insert into seats (session_id, user_id, status, knocked_at, admitted_at, hand_raises)
   select id, user_id, 'admitted', starts_at, starts_at, lot % 3
   from sessions join memberships using (course_id),
     lateral (select abs(hashtext(user_id::text || id) % 100)) as draw (lot)
   where course_id = $1 and role = 'student' and lot >= 5`,
  `insert into presence_events (session_id, user_id, kind, connection_id, at)
   select session_id, user_id, kind, user_id, at from ${SEATS},
     lateral (values ('join', starts_at + lot * interval '7 seconds'), ('admit', starts_at),
                     ('leave', ended_at)) as events (kind, at)`,
  `insert into chat_messages (session_id, user_id, client_id, body, sent_at)
   select session_id, user_id, gen_random_uuid(), 'Could you go over that again?', starts_at
   from ${SEATS}, generate_series(1, lot % 3)`,
  `insert into talk_time (session_id, user_id, talk_ms, last_spoke_at)
   select session_id, user_id, lot * 4000, ended_at from ${SEATS}`,
  `insert into assignments (activity_id, user_id)
   select id, user_id from activities join memberships using (course_id)
   where course_id = $1 and role = 'student' and hashtext(id::text || user_id) % 30 <> 0`,
  `insert into submissions (activity_id, user_id, state, answers, started_at, auto_score)
   select activity_id, user_id, case when lot < 8 then 'submitted' else 'graded' end,
     (select jsonb_object_agg(gen_random_uuid(), array[n % 4]) from generate_series(1, 10) as n),
     launched_at, lot % 21 / 2.0
   from assignments join activities on id = activity_id and course_id = $1,
     lateral (select abs(hashtext(user_id::text || id) % 100)) as draw (lot)
   where lot >= 5 order by launched_at`,
];

/**
 * Writes a past term straight into a running product's database, since acting one out takes too
 * long. `sizes` is how many `{ students, sessions, activities }` the course gains.
 */
export async function fillTerm(product, course, sizes) {
  const client = new pg.Client((await product.settings()).databaseUrl);
  await client.connect();
  try {
    for (const [part, sql] of Object.entries(SIZED))
      await client.query(sql, [course.id, sizes[part]]);
    for (const sql of RECORDS) await client.query(sql, [course.id]);
    await client.query('analyze');
  } finally {
    await client.end();
  }
}
