import { sql, type Kysely } from "kysely";

const SCORE_COLUMNS = ["nose", "palate", "finish"]
  .map(
    (column) =>
      `${column} real check (${column} between 0 and 10 and ${column} * 2 = round(${column} * 2))`,
  )
  .join(",\n    ");

const STATEMENTS = [
  `create table bottles (
    id text primary key,
    name text not null check (length(name) between 1 and 120),
    category text not null check (category in ('wine', 'spirit', 'beer', 'cocktail')),
    producer text check (length(producer) between 1 and 120),
    vintage integer check (vintage >= 1800),
    quantity integer not null check (quantity between 0 and 999),
    location text check (length(location) between 1 and 120),
    acquiredOn text check (acquiredOn is date(acquiredOn)),
    notes text not null check (length(notes) <= 10000),
    createdAt text not null
  ) strict`,
  `create table entries (
    id text primary key,
    category text not null check (category in ('wine', 'spirit', 'beer', 'cocktail', 'flight')),
    name text not null check (length(name) between 1 and 120),
    producer text check (length(producer) between 1 and 120),
    year integer check (year >= 1800),
    ${SCORE_COLUMNS},
    flavors text not null check (json_type(flavors) = 'array' and json_array_length(flavors) <= 20),
    tags text not null check (json_type(tags) = 'array' and json_array_length(tags) <= 20),
    occasion text check (length(occasion) between 1 and 120),
    location text check (length(location) between 1 and 120),
    notes text not null check (length(notes) <= 10000),
    tastedOn text not null check (tastedOn is date(tastedOn)),
    bottleId text references bottles (id) on delete set null,
    isExample integer not null check (isExample in (0, 1)),
    createdAt text not null,
    updatedAt text not null,
    check (category != 'flight' or coalesce(nose, palate, finish) is null)
  ) strict`,
  `create index entries_by_bottle on entries (bottleId)`,
  `create index entries_by_example_flag on entries (isExample)`,
  `create table flight_items (
    id text primary key,
    entryId text not null references entries (id) on delete cascade,
    position integer not null check (position between 1 and 50),
    name text not null check (length(name) between 1 and 120),
    ${SCORE_COLUMNS},
    note text not null check (length(note) <= 10000),
    unique (entryId, position)
  ) strict`,
  // entryId is not a foreign key: the draft of a new entry precedes its entry.
  `create table entry_drafts (
    entryId text primary key,
    formValues text not null check (json_valid(formValues)),
    updatedAt text not null
  ) strict`,
  `create table collections (
    id text primary key,
    name text not null check (length(name) between 1 and 50),
    nameKey text not null unique,
    createdAt text not null
  ) strict`,
  `create table collection_members (
    collectionId text not null references collections (id) on delete cascade,
    entryId text not null references entries (id) on delete cascade,
    primary key (collectionId, entryId)
  ) strict`,
  `create index collection_members_by_entry on collection_members (entryId)`,
  `create table settings (
    id integer primary key check (id = 1),
    ageConfirmedAt text,
    onboardingCompletedAt text,
    recentSearches text not null default '[]' check (json_array_length(recentSearches) <= 10),
    proActive integer not null default 0 check (proActive in (0, 1)),
    proCheckedAt text,
    examplesLoaded integer not null default 0 check (examplesLoaded in (0, 1)),
    lastCategory text not null default 'wine' check (lastCategory in ('wine', 'spirit', 'beer', 'cocktail', 'flight'))
  ) strict`,
  `insert into settings (id) values (1)`,
];

export async function createTables(database: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS)
    await sql.raw(statement).execute(database);
}
