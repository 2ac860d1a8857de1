CREATE TABLE "withdrawals" (
	"id" uuid PRIMARY KEY NOT NULL
);
