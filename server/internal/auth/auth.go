// Package auth implements accounts, auth sessions and password resets.
package auth

import (
	"context"
	"errors"
	"log/slog"
	"strings"
	"sync"
	"time"
)

// Errors that the Service returns for a refused request.
var (
	ErrEmailTaken         = errors.New("email belongs to another account")
	ErrInvalidCredentials = errors.New("email is unknown or password is wrong")
	ErrWrongPassword      = errors.New("password is wrong")
	ErrUnauthorized       = errors.New("token is missing, invalid or expired, or its auth session has ended")
	ErrResetCodeInvalid   = errors.New("code is wrong, used, expired or out of attempts")
)

// Errors that a Store returns.
var (
	ErrNotFound           = errors.New("no matching row")
	ErrResetQuotaExceeded = errors.New("reset code quota exceeded")
)

// User is an account.
type User struct {
	ID           string
	Email        string
	PasswordHash string
	CreatedAt    time.Time
}

// Identity is the verified sender of a request.
type Identity struct {
	User      User
	SessionID string
}

// Login is a new auth session, as the client receives it.
type Login struct {
	User   User
	Tokens TokenPair
}

// Store persists accounts. A method returns ErrNotFound when no row meets its conditions.
type Store interface {
	CreateUser(ctx context.Context, email, passwordHash string, previousID *string) (User, error)
	FindUserByEmail(ctx context.Context, email string) (User, error)
	FindUserBySession(ctx context.Context, sessionID string) (User, error)
	ChangePassword(ctx context.Context, identity Identity, passwordHash string) error
	DeleteUser(ctx context.Context, userID string, now time.Time) error
	FindDeletionTime(ctx context.Context, userID string) (time.Time, error)

	CreateSession(ctx context.Context, user User, now, expiresAt time.Time) (sessionID string, err error)
	RefreshSession(ctx context.Context, sessionID string, generation int64, expiresAt time.Time) error
	DeleteSession(ctx context.Context, sessionID string) error

	CreateResetCode(ctx context.Context, code ResetCode, quota ResetQuota) error
	ResetPassword(ctx context.Context, attempt ResetAttempt, passwordHash string) (User, error)
}

// Mailer delivers password reset codes.
type Mailer interface {
	SendResetCode(ctx context.Context, recipient, code string, lifetime time.Duration) error
}

// Options holds the dependencies and settings of a Service.
type Options struct {
	Store      Store
	Mailer     Mailer
	Logger     *slog.Logger
	Now        func() time.Time
	Secret     []byte
	BcryptCost int
}

// Service applies the account rules.
type Service struct {
	store           Store
	mailer          Mailer
	logger          *slog.Logger
	now             func() time.Time
	secret          []byte
	passwords       passwordHasher
	backgroundTasks sync.WaitGroup
}

// NewService returns a Service. Call WaitForBackgroundTasks before closing its Store.
func NewService(options Options) (*Service, error) {
	passwords, err := newPasswordHasher(options.BcryptCost)
	if err != nil {
		return nil, err
	}
	return &Service{
		store:     options.Store,
		mailer:    options.Mailer,
		logger:    options.Logger,
		now:       options.Now,
		secret:    options.Secret,
		passwords: passwords,
	}, nil
}

// WaitForBackgroundTasks blocks until every requested reset code is sent or has failed.
func (s *Service) WaitForBackgroundTasks() {
	s.backgroundTasks.Wait()
}

// NormalizeEmail returns the form in which emails are stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}
