package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"

	"airmark/server/internal/auth"
)

// CreateResetCode replaces the user's active code, or returns auth.ErrResetQuotaExceeded.
func (s *Store) CreateResetCode(ctx context.Context, code auth.ResetCode, quota auth.ResetQuota) error {
	err := s.runTransaction(ctx, func(tx pgx.Tx) error {
		// The lock keeps concurrent requests from each counting fewer codes than the quota.
		err := tx.QueryRow(ctx, `SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE`, code.UserID).Scan()
		if err != nil {
			return err
		}
		if err := checkResetQuota(ctx, tx, code.UserID, quota); err != nil {
			return err
		}
		if err := deactivateResetCodes(ctx, tx, code.UserID); err != nil {
			return err
		}
		_, err = tx.Exec(ctx,
			`INSERT INTO password_reset_codes (user_id, code_hash, created_at) VALUES ($1, $2, $3)`,
			code.UserID, code.CodeHash, code.CreatedAt)
		return err
	})
	return wrapAuthError("create reset code", err)
}

// ResetPassword counts an attempt on the account's active code. If the code matches, it sets
// passwordHash, deactivates the code and ends every auth session.
func (s *Store) ResetPassword(ctx context.Context, attempt auth.ResetAttempt, passwordHash string) (auth.User, error) {
	var user auth.User
	var isMatch bool
	err := s.runTransaction(ctx, func(tx pgx.Tx) (err error) {
		user, err = scanUser(tx.QueryRow(ctx,
			`SELECT `+userColumns+` FROM users WHERE email = $1 FOR NO KEY UPDATE`, attempt.Email))
		if err != nil {
			return err
		}
		err = tx.QueryRow(ctx, `
			UPDATE password_reset_codes SET attempt_count = attempt_count + 1
			WHERE user_id = $1 AND is_active AND created_at > $2 AND attempt_count < $3
			RETURNING code_hash = $4`,
			user.ID, attempt.CreatedAfter, attempt.MaxAttempts, attempt.CodeHash).Scan(&isMatch)
		if err != nil {
			return err
		}
		if !isMatch {
			// An error would roll back attempt_count.
			return nil
		}
		return replacePassword(ctx, tx, user, passwordHash, nil)
	})
	if err != nil {
		return auth.User{}, wrapAuthError("reset password", err)
	}
	if !isMatch {
		return auth.User{}, auth.ErrNotFound
	}
	user.PasswordHash = passwordHash
	return user, nil
}

// checkResetQuota deletes the codes from before the quota's window and counts the rest.
func checkResetQuota(ctx context.Context, tx pgx.Tx, userID string, quota auth.ResetQuota) error {
	_, err := tx.Exec(ctx,
		`DELETE FROM password_reset_codes WHERE user_id = $1 AND created_at <= $2`, userID, quota.WindowStart)
	if err != nil {
		return err
	}
	var codeCount int
	err = tx.QueryRow(ctx, `SELECT count(*) FROM password_reset_codes WHERE user_id = $1`, userID).Scan(&codeCount)
	if err != nil {
		return err
	}
	if codeCount >= quota.MaxCodes {
		return auth.ErrResetQuotaExceeded
	}
	return nil
}

func deactivateResetCodes(ctx context.Context, tx pgx.Tx, userID string) error {
	_, err := tx.Exec(ctx, `UPDATE password_reset_codes SET is_active = false WHERE user_id = $1`, userID)
	return err
}
