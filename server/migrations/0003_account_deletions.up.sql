-- The proof on which a phone removes an account's files. A missing row in users proves nothing,
-- because a restored database lacks the accounts that were created after its backup.
CREATE TABLE account_deletions (
    user_id    uuid PRIMARY KEY,
    deleted_at timestamptz(3) NOT NULL
);
