import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import type {Migration} from 'kysely';

// Plain SQL that SQLite and PostgreSQL both take.
const SCHEMA = `
create table "settings" ("name" text primary key, "value" text not null);

create table "users" (
  "id" text primary key,
  "appleSub" text unique,
  "appleRefreshToken" text,
  "displayName" text not null,
  "avatarKey" text unique,
  "weeklyGoal" integer not null,
  "pendingGoal" integer,
  "timezone" text not null,
  "duoId" text,
  "notifySession" integer not null,
  "notifyNudge" integer not null,
  "notifySunday" integer not null,
  "notifyPlace" integer not null,
  "remindedWeek" text,
  "createdAt" text not null,
  "deletedAt" text
);

create table "tokens" (
  "hash" text primary key,
  "userId" text not null references "users" ("id"),
  "lastUsedAt" text not null
);
create index "tokensByUser" on "tokens" ("userId");

create table "pushDevices" (
  "token" text primary key,
  "environment" text not null,
  "tokenHash" text not null unique references "tokens" ("hash") on delete cascade
);

create table "duos" (
  "id" text primary key,
  "code" text unique,
  "status" text not null,
  "timezone" text not null,
  "creatorId" text not null references "users" ("id"),
  "joinerId" text references "users" ("id"),
  "version" integer not null,
  "openWeek" text,
  "lastClosedWeek" text,
  "unsettledWeek" text,
  "streakWeeks" integer not null,
  "bestStreak" integer not null,
  "rewardText" text,
  "proUntil" text,
  "proPayerId" text,
  "dueAt" text,
  "createdAt" text not null,
  "activatedAt" text,
  "dissolvedAt" text
);
create index "duosByDueTime" on "duos" ("dueAt");
create index "duosByCreator" on "duos" ("creatorId");
create index "duosByJoiner" on "duos" ("joinerId");

create table "sessions" (
  "id" text primary key,
  "duoId" text not null references "duos" ("id"),
  "userId" text not null references "users" ("id"),
  "position" integer not null,
  "version" integer not null,
  "day" text not null,
  "sport" text not null,
  "cameraMode" text not null,
  "photoKey" text unique,
  "photoWidth" integer,
  "photoHeight" integer,
  "thumbHash" text,
  "caption" text,
  "status" text not null,
  "validatedBy" text,
  "loggedAt" text not null,
  "extra" integer not null,
  "late" integer not null,
  "createdAt" text not null
);
create index "sessionsByPosition" on "sessions" ("duoId", "position");
create index "sessionsByVersion" on "sessions" ("duoId", "version");
create index "sessionsByMemberDay" on "sessions" ("userId", "day", "duoId", "status");

create table "deletedItems" (
  "id" text primary key,
  "userId" text not null references "users" ("id"),
  "duoId" text references "duos" ("id"),
  "version" integer not null
);
create index "deletedItemsByVersion" on "deletedItems" ("duoId", "version");

create table "reactions" (
  "sessionId" text not null references "sessions" ("id") on delete cascade,
  "userId" text not null references "users" ("id"),
  "emoji" text not null,
  "createdAt" text not null,
  primary key ("sessionId", "userId")
);
create index "reactionsByUser" on "reactions" ("userId");

create table "messages" (
  "id" text primary key,
  "duoId" text not null references "duos" ("id"),
  "userId" text not null references "users" ("id"),
  "position" integer not null,
  "version" integer not null,
  "text" text not null,
  "createdAt" text not null
);
create index "messagesByPosition" on "messages" ("duoId", "position");
create index "messagesByVersion" on "messages" ("duoId", "version");

create table "nudges" (
  "duoId" text not null references "duos" ("id"),
  "fromUserId" text not null references "users" ("id"),
  "toUserId" text not null references "users" ("id"),
  "day" text not null,
  "sentAt" text not null,
  primary key ("duoId", "fromUserId", "day")
);

create table "forfeits" (
  "id" text primary key,
  "duoId" text not null references "duos" ("id"),
  "text" text not null,
  "proposedBy" text not null references "users" ("id"),
  "status" text not null,
  "effectiveWeek" text,
  "createdAt" text not null
);
create index "forfeitsByDuo" on "forfeits" ("duoId", "status");

create table "weeks" (
  "duoId" text not null references "duos" ("id"),
  "isoWeek" text not null,
  "forfeitId" text references "forfeits" ("id"),
  "streakBefore" integer not null,
  "bestBefore" integer not null,
  primary key ("duoId", "isoWeek")
);

create table "weekResults" (
  "duoId" text not null,
  "isoWeek" text not null,
  "userId" text not null references "users" ("id"),
  "goal" integer not null,
  "done" integer not null,
  "forfeitDone" integer not null,
  primary key ("duoId", "isoWeek", "userId"),
  foreign key ("duoId", "isoWeek") references "weeks" ("duoId", "isoWeek")
);

create table "trophies" (
  "userId" text not null references "users" ("id"),
  "kind" text not null,
  "duoId" text not null references "duos" ("id"),
  "isoWeek" text not null,
  "earnedAt" text not null,
  primary key ("userId", "kind")
);

create table "places" (
  "id" text not null,
  "userId" text not null references "users" ("id"),
  "label" text not null,
  "lat" double precision not null,
  "lng" double precision not null,
  "createdAt" text not null,
  primary key ("userId", "id")
);

create table "subscriptions" (
  "originalTransactionId" text primary key,
  "payerUserId" text references "users" ("id"),
  "productId" text not null,
  "state" text not null,
  "expiresAt" text not null,
  "purchasedAt" text not null,
  "signedAt" text not null,
  "fromNotification" integer not null
);
create index "subscriptionsByPayer" on "subscriptions" ("payerUserId")
`;

export const firstRelease: Migration = {
  up: async db => {
    for (const statement of SCHEMA.split(';')) {
      await sql.raw(statement).execute(db);
    }
    await sql`insert into "settings" values ('epoch', ${randomUUID()})`.execute(
      db,
    );
  },
};
