package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"airmark/server/internal/auth"
)

const userColumns = "users.id, users.email, users.password_hash, users.created_at"

// CreateUser inserts an account, or returns auth.ErrEmailTaken.
func (s *Store) CreateUser(ctx context.Context, email, passwordHash string) (auth.User, error) {
	user, err := scanUser(s.pool.QueryRow(ctx, `
		INSERT INTO users (email, password_hash) VALUES ($1, $2)
		ON CONFLICT (email) DO NOTHING
		RETURNING `+userColumns,
		email, passwordHash))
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

// DeleteUser deletes the account. Its foreign keys delete every row that belongs to it.
func (s *Store) DeleteUser(ctx context.Context, userID string) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM users WHERE id = $1`, userID)
	return wrapAuthError("delete user", err)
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
