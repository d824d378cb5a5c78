package auth

import (
	"context"
	"errors"
)

// LogIn starts an auth session.
func (s *Service) LogIn(ctx context.Context, email, password string) (Login, error) {
	user, err := s.store.FindUserByEmail(ctx, NormalizeEmail(email))
	if errors.Is(err, ErrNotFound) {
		s.passwords.verifyPassword(s.passwords.dummyHash, password)
		return Login{}, ErrInvalidCredentials
	}
	if err != nil {
		return Login{}, err
	}
	if !s.passwords.verifyPassword(user.PasswordHash, password) {
		return Login{}, ErrInvalidCredentials
	}
	return s.startSession(ctx, user)
}

// Authenticate verifies an access token, and that its auth session has not ended.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Identity, error) {
	claims, ok := s.verifyToken(accessTokenKind, accessToken)
	if !ok {
		return Identity{}, ErrUnauthorized
	}
	user, err := s.store.FindUserBySession(ctx, claims.SessionID)
	if errors.Is(err, ErrNotFound) {
		return Identity{}, ErrUnauthorized
	}
	if err != nil {
		return Identity{}, err
	}
	return Identity{User: user, SessionID: claims.SessionID}, nil
}

// RefreshTokens issues the next generation of tokens and invalidates the generations before
// refreshToken. refreshToken itself stays valid, so a client that loses the response can retry.
func (s *Service) RefreshTokens(ctx context.Context, refreshToken string) (TokenPair, error) {
	claims, ok := s.verifyToken(refreshTokenKind, refreshToken)
	if !ok {
		return TokenPair{}, ErrUnauthorized
	}
	err := s.store.RefreshSession(ctx, claims.SessionID, claims.Generation, s.now().Add(refreshTokenKind.lifetime))
	if errors.Is(err, ErrNotFound) {
		return TokenPair{}, ErrUnauthorized
	}
	if err != nil {
		return TokenPair{}, err
	}
	return s.issueTokens(claims.SessionID, claims.Generation+1)
}

// LogOut ends the auth session of refreshToken. An invalid token has none to end, and is no error.
func (s *Service) LogOut(ctx context.Context, refreshToken string) error {
	claims, ok := s.verifyToken(refreshTokenKind, refreshToken)
	if !ok {
		return nil
	}
	return s.store.DeleteSession(ctx, claims.SessionID)
}

func (s *Service) startSession(ctx context.Context, user User) (Login, error) {
	now := s.now()
	sessionID, err := s.store.CreateSession(ctx, user, now, now.Add(refreshTokenKind.lifetime))
	if errors.Is(err, ErrNotFound) {
		return Login{}, ErrInvalidCredentials
	}
	if err != nil {
		return Login{}, err
	}
	tokens, err := s.issueTokens(sessionID, 0)
	if err != nil {
		return Login{}, err
	}
	return Login{User: user, Tokens: tokens}, nil
}
