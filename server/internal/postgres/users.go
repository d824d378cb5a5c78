package postgres

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"airmark/server/internal/auth"
)

const userColumns = "users.id, users.email, users.password_hash, users.created_at"

// CreateUser inserts an account, or returns auth.ErrEmailTaken. Its id is random if previousID is
// nil, or belongs to an existing or deleted account.
func (s *Store) CreateUser(ctx context.Context, email, passwordHash string, previousID *string) (auth.User, error) {
	user, err := scanUser(s.pool.QueryRow(ctx, `
		WITH unused AS (
			SELECT $3::uuid AS id
			WHERE NOT EXISTS (SELECT FROM users WHERE id = $3)
				AND NOT EXISTS (SELECT FROM account_deletions WHERE user_id = $3)
		)
		INSERT INTO users (id, email, password_hash)
		VALUES (coalesce((SELECT id FROM unused), gen_random_uuid()), $1, $2)
		ON CONFLICT DO NOTHING
		RETURNING `+userColumns,
		email, passwordHash, previousID))
	if errors.Is(err, pgx.ErrNoRows) {
		return auth.User{}, auth.ErrEmailTaken
	}
	return user, wrapAuthError("insert user", err)
}

// FindUserByEmail returns the account with a normalized email.
func (s *Store) FindUserByEmail(ctx context.Context, email string) (auth.User, error) {
	user, err := scanUser(s.pool.QueryRow(ctx, `SELECT `+userColumns+` FROM users WHERE email = $1`, email))
	return user, wrapAuthError("select user by email", err)
}

// ChangePassword replaces the password hash that identity was read with, ends the account's other
// auth sessions and deactivates its reset codes.
func (s *Store) ChangePassword(ctx context.Context, identity auth.Identity, passwordHash string) error {
	err := s.runTransaction(ctx, func(tx pgx.Tx) error {
		return replacePassword(ctx, tx, identity.User, passwordHash, &identity.SessionID)
	})
	return wrapAuthError("change password", err)
}

// DeleteUser deletes the account and records when. Its foreign keys delete every row that belongs
// to it.
func (s *Store) DeleteUser(ctx context.Context, userID string, now time.Time) error {
	_, err := s.pool.Exec(ctx, `
		WITH deleted AS (DELETE FROM users WHERE id = $1 RETURNING id)
		INSERT INTO account_deletions (user_id, deleted_at) SELECT id, $2 FROM deleted`,
		userID, now)
	return wrapAuthError("delete user", err)
}

// FindDeletionTime returns the time, in UTC, that DeleteUser recorded for the account.
func (s *Store) FindDeletionTime(ctx context.Context, userID string) (time.Time, error) {
	var deletedAt time.Time
	err := s.pool.QueryRow(ctx, `SELECT deleted_at FROM account_deletions WHERE user_id = $1`, userID).Scan(&deletedAt)
	return deletedAt.UTC(), wrapAuthError("select account deletion", err)
}

func replacePassword(ctx context.Context, tx pgx.Tx, user auth.User, passwordHash string, keptSessionID *string) error {
	result, err := tx.Exec(ctx,
		`UPDATE users SET password_hash = $3 WHERE id = $1 AND password_hash = $2`,
		user.ID, user.PasswordHash, passwordHash)
	if err != nil {
		return err
	}
	if result.RowsAffected() == 0 {
		return auth.ErrNotFound
	}
	_, err = tx.Exec(ctx,
		`DELETE FROM auth_sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2`,
		user.ID, keptSessionID)
	if err != nil {
		return err
	}
	return deactivateResetCodes(ctx, tx, user.ID)
}

func scanUser(row pgx.Row) (auth.User, error) {
	var user auth.User
	err := row.Scan(&user.ID, &user.Email, &user.PasswordHash, &user.CreatedAt)
	return user, err
}

func wrapAuthError(operation string, err error) error {
	if err == nil {
		return nil
	}
	if errors.Is(err, pgx.ErrNoRows) {
		err = auth.ErrNotFound
	}
	return fmt.Errorf("%s: %w", operation, err)
}
