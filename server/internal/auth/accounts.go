package auth

import (
	"context"
	"errors"
	"time"
)

// SignUp creates an account and its first auth session. The account gets previousID if that is
// unused, so that the phones of an account that a restore dropped can push its records again.
func (s *Service) SignUp(ctx context.Context, email, password string, previousID *string) (Login, error) {
	passwordHash, err := s.passwords.hashPassword(password)
	if err != nil {
		return Login{}, err
	}
	user, err := s.store.CreateUser(ctx, NormalizeEmail(email), passwordHash, previousID)
	if err != nil {
		return Login{}, err
	}
	return s.startSession(ctx, user)
}

// ChangePassword sets a new password and ends every auth session except the caller's.
func (s *Service) ChangePassword(ctx context.Context, identity Identity, currentPassword, newPassword string) error {
	if !s.passwords.verifyPassword(identity.User.PasswordHash, currentPassword) {
		return ErrWrongPassword
	}
	passwordHash, err := s.passwords.hashPassword(newPassword)
	if err != nil {
		return err
	}
	err = s.store.ChangePassword(ctx, identity, passwordHash)
	if errors.Is(err, ErrNotFound) {
		return ErrWrongPassword
	}
	return err
}

// DeleteAccount removes the account and every row that belongs to it.
func (s *Service) DeleteAccount(ctx context.Context, identity Identity, password string) error {
	if !s.passwords.verifyPassword(identity.User.PasswordHash, password) {
		return ErrWrongPassword
	}
	if err := s.store.DeleteUser(ctx, identity.User.ID, s.now()); err != nil {
		return err
	}
	// A restore undoes the deletion, and the operator repeats it from this line.
	s.logger.InfoContext(ctx, "account deleted", "account_id", identity.User.ID)
	return nil
}

// FindDeletionTime returns when DeleteAccount removed the account, or nil if it never did.
func (s *Service) FindDeletionTime(ctx context.Context, userID string) (*time.Time, error) {
	deletedAt, err := s.store.FindDeletionTime(ctx, userID)
	if errors.Is(err, ErrNotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	return &deletedAt, nil
}
