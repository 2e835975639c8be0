-- Up Migration

create table pushes (
  id bigint generated always as identity primary key,
  session_id uuid not null references sessions,
  sender_id uuid not null references users,
  -- Made by the sending device, so that a retried send is the same push.
  client_id uuid not null,
  room_ids uuid[] not null,
  kind text not null check (kind in ('message', 'file', 'activity')),
  body text not null,
  upload_id uuid references uploads,
  activity_id uuid references activities,
  sent_at timestamptz not null,
  unique (session_id, sender_id, client_id),
  check ((upload_id is not null) = (kind = 'file')),
  check ((activity_id is not null) = (kind = 'activity'))
);
create index on pushes (upload_id) where upload_id is not null;

-- A send waits for a row per person, and foreign keys would cost more than the rows themselves.
-- They are only ever copied from pushes and seats.
create table push_recipients (
  push_id bigint not null,
  user_id uuid not null,
  -- The last of the push's rooms that they were in, where they are counted.
  room_id uuid not null,
  -- When one of their devices first acknowledged it.
  delivered_at timestamptz,
  primary key (push_id, user_id)
);
create index on push_recipients (push_id) where delivered_at is null;
