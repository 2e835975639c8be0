-- Up Migration

-- The bytes are in the uploads folder, in a file named by the id.
create table uploads (
  id uuid primary key,
  user_id uuid not null references users,
  name text not null,
  size int not null check (size > 0),
  uploaded_at timestamptz not null
);
create index on uploads (user_id, uploaded_at);
