package auth

import (
	"context"
	"errors"
)

// SignUp creates an account and its first auth session.
func (s *Service) SignUp(ctx context.Context, email, password string) (Login, error) {
	passwordHash, err := s.passwords.hashPassword(password)
	if err != nil {
		return Login{}, err
	}
	user, err := s.store.CreateUser(ctx, NormalizeEmail(email), passwordHash)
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
	return s.store.DeleteUser(ctx, identity.User.ID)
}
