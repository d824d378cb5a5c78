DROP TABLE settings, jumps, sets, sessions, targets, protocols, athletes, rosters, sync_checkpoints;
ALTER TABLE users DROP COLUMN checkpoint_id, DROP COLUMN sync_version;
