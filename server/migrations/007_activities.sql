-- Up Migration

create table activities (
  id uuid primary key default gen_random_uuid(),
  course_id uuid not null references courses,
  -- A poll has no points, and so no grades.
  type text not null check (type in ('assignment', 'quiz', 'test', 'poll')),
  title text not null,
  -- A list of { id, kind, prompt, options, correct, points }.
  questions jsonb not null default '[]',
  total_points numeric not null check (total_points >= 0),
  time_limit_min int check (time_limit_min > 0),
  due_at timestamptz,
  target text not null default 'class' check (target in ('class', 'rooms')),
  state text not null default 'draft' check (state in ('draft', 'launched', 'closed', 'released')),
  -- The live class that it was launched in. Null for homework.
  session_id uuid references sessions,
  -- The breakout rooms confirmed at launch. Null for the whole class.
  room_ids uuid[],
  created_at timestamptz not null,
  launched_at timestamptz,
  closed_at timestamptz,
  client_id uuid,
  unique (course_id, client_id),
  check ((launched_at is null) = (state = 'draft')),
  check (room_ids is null or session_id is not null)
);
create index on activities (session_id);

-- Who an activity was given to. Rows outlive a removal from the course or a change of role.
create table assignments (
  activity_id uuid not null references activities,
  user_id uuid not null references users,
  primary key (activity_id, user_id)
);

-- A student's one attempt, with the answers that count.
create table submissions (
  id uuid primary key default gen_random_uuid(),
  activity_id uuid not null,
  user_id uuid not null,
  -- in_progress is not submitted; submitted is not yet graded, or is the answer to a poll.
  state text not null default 'in_progress' check (state in ('in_progress', 'submitted', 'graded')),
  -- By question id.
  answers jsonb not null default '{}',
  -- Goes up whenever the answers are written, so that a stale copy can be told from a fresh one.
  revision int not null default 0,
  started_at timestamptz not null,
  -- The last answer change that the server saw, and the same by question id in milliseconds.
  changed_at timestamptz,
  answered_at jsonb not null default '{}',
  -- When Submit was tapped, and when that reached the server.
  submitted_at timestamptz,
  received_at timestamptz,
  -- The live class that the student was in at submitted_at, where it counts as a response.
  session_id uuid references sessions,
  -- Submitted by the deadline, not by a tap.
  automatic boolean not null default false,
  -- Late answers get no grade until staff have reviewed them.
  late boolean not null default false,
  -- Some version was flagged, whether or not it is the one that counts.
  flagged boolean not null default false,
  -- Staff have given points or accepted a version.
  reviewed boolean not null default false,
  auto_score numeric not null default 0,
  -- Points for text and file answers by question id, and their sum.
  marks jsonb not null default '{}',
  manual_score numeric,
  unique (activity_id, user_id),
  foreign key (activity_id, user_id) references assignments,
  check (auto_score >= 0 and manual_score >= 0)
);
create index on submissions (session_id) where session_id is not null;

-- Every set of answers that was submitted, whether or not it counts, so that none is ever lost.
create table submission_versions (
  id uuid primary key default gen_random_uuid(),
  submission_id uuid not null references submissions,
  answers jsonb not null,
  submitted_at timestamptz not null,
  received_at timestamptz not null,
  automatic boolean not null,
  -- Why it did not count by itself. Null when it was on time.
  flag text check (flag in ('late', 'outdated', 'repeated', 'after_grading'))
);
-- The same answers sent again are the same version.
create unique index on submission_versions (submission_id, md5(answers::text));

-- Uploads given as answers, which those who grade the activity may open.
create table answer_files (
  upload_id uuid not null references uploads,
  activity_id uuid not null references activities,
  primary key (upload_id, activity_id)
);

-- The work of those who are still students. The submission's columns are null until it starts.
create view student_work as
  select activity_id, user_id, submissions.id, submissions.state, answers, started_at, submitted_at,
    received_at, automatic, late, flagged, reviewed, auto_score, manual_score
  from assignments
  join activities on activities.id = activity_id
  join memberships using (course_id, user_id)
  left join submissions using (activity_id, user_id)
  where role = 'student' and removed_at is null;

create view grades as
  select activity_id, user_id, auto_score + coalesce(manual_score, 0) as points,
    activities.state = 'released' as released
  from submissions join activities on activities.id = activity_id
  where submissions.state = 'graded';
