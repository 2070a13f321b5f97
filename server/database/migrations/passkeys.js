import { primary, required } from "./columns.js";

export async function createPasskeys({ schema }) {
  await schema
    .createTable("passkeys")
    .addColumn("id", "text", primary)
    .addColumn("credentialId", "text", (column) => column.notNull().unique())
    .addColumn("userId", "text", required)
    .addColumn("name", "text", required)
    .addColumn("publicKey", "text", required)
    .addColumn("counter", "bigint", required)
    .addColumn("createdAt", "text", required)
    .addColumn("lastUsedAt", "text")
    .execute();
  await schema.createIndex("passkeysByUser").on("passkeys").column("userId").execute();

  await schema
    .createTable("passkeyChallenges")
    .addColumn("challenge", "text", primary)
    .addColumn("purpose", "text", required)
    .addColumn("expiresAt", "bigint", required)
    .execute();
  await schema.createIndex("passkeyChallengesByExpiry").on("passkeyChallenges").column("expiresAt").execute();
}
