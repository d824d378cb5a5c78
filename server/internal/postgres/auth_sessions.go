package postgres

import (
	"context"
	"time"

	"airmark/server/internal/auth"
)

// CreateSession inserts an auth session and deletes the user's expired ones. It requires that
// user.PasswordHash is still current, so that a login cannot outlast a concurrent password reset.
func (s *Store) CreateSession(ctx context.Context, user auth.User, now, expiresAt time.Time) (string, error) {
	_, err := s.pool.Exec(ctx, `DELETE FROM auth_sessions WHERE user_id = $1 AND expires_at < $2`, user.ID, now)
	if err != nil {
		return "", wrapAuthError("delete expired auth sessions", err)
	}
	var sessionID string
	err = s.pool.QueryRow(ctx, `
		INSERT INTO auth_sessions (user_id, expires_at)
		SELECT id, $3 FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE
		RETURNING id`,
		user.ID, user.PasswordHash, expiresAt).Scan(&sessionID)
	return sessionID, wrapAuthError("insert auth session", err)
}

// FindUserBySession returns the account of an auth session that has not ended.
func (s *Store) FindUserBySession(ctx context.Context, sessionID string) (auth.User, error) {
	user, err := scanUser(s.pool.QueryRow(ctx, `
		SELECT `+userColumns+`
		FROM auth_sessions JOIN users ON users.id = auth_sessions.user_id
		WHERE auth_sessions.id = $1`,
		sessionID))
	return user, wrapAuthError("select user by auth session", err)
}

// RefreshSession records the use of a refresh token, unless a later generation has been used.
func (s *Store) RefreshSession(ctx context.Context, sessionID string, generation int64, expiresAt time.Time) error {
	result, err := s.pool.Exec(ctx, `
		UPDATE auth_sessions SET refresh_generation = $2, expires_at = $3
		WHERE id = $1 AND refresh_generation <= $2`,
		sessionID, generation, expiresAt)
	if err != nil {
		return wrapAuthError("update auth session", err)
	}
	if result.RowsAffected() == 0 {
		return auth.ErrNotFound
	}
	return nil
}

// DeleteSession ends an auth session if it exists.
func (s *Store) DeleteSession(ctx context.Context, sessionID string) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM auth_sessions WHERE id = $1`, sessionID)
	return wrapAuthError("delete auth session", err)
}
