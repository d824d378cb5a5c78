package auth

import (
	"crypto/rand"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// tokenKind has its own audience, so that neither kind is accepted as the other.
type tokenKind struct {
	audience string
	lifetime time.Duration
}

var (
	accessTokenKind  = tokenKind{audience: "access", lifetime: 15 * time.Minute}
	refreshTokenKind = tokenKind{audience: "refresh", lifetime: 180 * 24 * time.Hour}
)

// TokenPair holds the two signed tokens of an auth session.
type TokenPair struct {
	AccessToken  string
	RefreshToken string
}

type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID string `json:"sid"`
	// Generation is the number of refreshes that led to the token.
	Generation int64 `json:"gen"`
}

func (s *Service) issueTokens(sessionID string, generation int64) (TokenPair, error) {
	accessToken, err := s.signToken(accessTokenKind, sessionID, generation)
	if err != nil {
		return TokenPair{}, err
	}
	refreshToken, err := s.signToken(refreshTokenKind, sessionID, generation)
	if err != nil {
		return TokenPair{}, err
	}
	return TokenPair{AccessToken: accessToken, RefreshToken: refreshToken}, nil
}

func (s *Service) signToken(kind tokenKind, sessionID string, generation int64) (string, error) {
	now := s.now()
	claims := tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			ID:        rand.Text(),
			Audience:  jwt.ClaimStrings{kind.audience},
			IssuedAt:  jwt.NewNumericDate(now),
			ExpiresAt: jwt.NewNumericDate(now.Add(kind.lifetime)),
		},
		SessionID:  sessionID,
		Generation: generation,
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
	if err != nil {
		return "", fmt.Errorf("sign %s token: %w", kind.audience, err)
	}
	return token, nil
}

func (s *Service) verifyToken(kind tokenKind, token string) (claims tokenClaims, ok bool) {
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(kind.audience),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.now),
	)
	return claims, err == nil
}
