package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"strings"
	"time"
)

const (
	resetCodeLifetime    = 10 * time.Minute
	resetCodeMaxAttempts = 5
	resetQuotaMaxCodes   = 5
	resetQuotaWindow     = 24 * time.Hour
	resetDeliveryTimeout = 30 * time.Second
)

// ResetCode is a new code. It replaces the user's earlier ones.
type ResetCode struct {
	UserID    string
	CodeHash  []byte
	CreatedAt time.Time
}

// ResetQuota allows a user MaxCodes codes after WindowStart.
type ResetQuota struct {
	MaxCodes    int
	WindowStart time.Time
}

// ResetAttempt is one submitted code, with the conditions that the stored code must meet.
type ResetAttempt struct {
	Email        string
	CodeHash     []byte
	CreatedAfter time.Time
	MaxAttempts  int
}

// RequestPasswordReset emails a reset code if email has an account. All the work runs in the
// background, so that the response time does not reveal whether it has one.
func (s *Service) RequestPasswordReset(ctx context.Context, email string) {
	s.backgroundTasks.Go(func() {
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), resetDeliveryTimeout)
		defer cancel()

		err := s.sendResetCode(ctx, NormalizeEmail(email))
		if err != nil && !errors.Is(err, ErrNotFound) && !errors.Is(err, ErrResetQuotaExceeded) {
			s.logger.ErrorContext(ctx, "reset code not sent", "error", err)
		}
	})
}

// ConfirmPasswordReset sets a new password, ends every auth session and starts a new one.
func (s *Service) ConfirmPasswordReset(ctx context.Context, email, code, newPassword string) (Login, error) {
	passwordHash, err := s.passwords.hashPassword(newPassword)
	if err != nil {
		return Login{}, err
	}
	user, err := s.store.ResetPassword(ctx, ResetAttempt{
		Email:        NormalizeEmail(email),
		CodeHash:     s.hashResetCode(strings.Join(strings.Fields(code), "")),
		CreatedAfter: s.now().Add(-resetCodeLifetime),
		MaxAttempts:  resetCodeMaxAttempts,
	}, passwordHash)
	if errors.Is(err, ErrNotFound) {
		return Login{}, ErrResetCodeInvalid
	}
	if err != nil {
		return Login{}, err
	}
	return s.startSession(ctx, user)
}

func (s *Service) sendResetCode(ctx context.Context, email string) error {
	user, err := s.store.FindUserByEmail(ctx, email)
	if err != nil {
		return err
	}
	code, err := generateResetCode()
	if err != nil {
		return err
	}
	now := s.now()
	err = s.store.CreateResetCode(ctx,
		ResetCode{UserID: user.ID, CodeHash: s.hashResetCode(code), CreatedAt: now},
		ResetQuota{MaxCodes: resetQuotaMaxCodes, WindowStart: now.Add(-resetQuotaWindow)},
	)
	if err != nil {
		return err
	}
	return s.mailer.SendResetCode(ctx, user.Email, code, resetCodeLifetime)
}

func generateResetCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate reset code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

// hashResetCode is keyed, because an unkeyed hash of six digits is reversed by trying them all.
func (s *Service) hashResetCode(code string) []byte {
	mac := hmac.New(sha256.New, s.secret)
	mac.Write([]byte("reset-code:" + code))
	return mac.Sum(nil)
}
