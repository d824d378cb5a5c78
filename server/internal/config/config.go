// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"net/url"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"
)

// HS256 needs a key at least as long as its hash (RFC 7518, section 3.2).
const minJWTSecretBytes = 32

// Config holds every setting. docs/server.md describes them.
type Config struct {
	ListenHost             string     `env:"LISTEN_HOST"`
	Port                   uint16     `env:"PORT" envDefault:"8080"`
	DatabaseURL            string     `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int32      `env:"DATABASE_MAX_CONNECTIONS" envDefault:"10"`
	JWTSecret              string     `env:"JWT_SECRET,notEmpty"`
	BcryptCost             int        `env:"BCRYPT_COST" envDefault:"12"`
	CORSOrigins            []string   `env:"CORS_ORIGINS"`
	TrustedProxies         []string   `env:"TRUSTED_PROXIES"`
	LogLevel               slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	RateLimit              RateLimit  `envPrefix:"RATE_LIMIT_"`
	SMTP                   SMTP       `envPrefix:"SMTP_"`
}

// RateLimit holds the number of auth requests allowed in each Window.
type RateLimit struct {
	Window             time.Duration `env:"WINDOW" envDefault:"5m"`
	PerEmailAndAddress int           `env:"PER_EMAIL_AND_ADDRESS" envDefault:"10"`
	PerEmail           int           `env:"PER_EMAIL" envDefault:"50"`
	PerAddress         int           `env:"PER_ADDRESS" envDefault:"300"`
}

// SMTP describes the mail server that delivers password reset codes.
type SMTP struct {
	Host     string `env:"HOST" envDefault:"localhost"`
	Port     int    `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	TLS      string `env:"TLS" envDefault:"starttls"`
	From     string `env:"FROM" envDefault:"Airmark <no-reply@localhost>"`
}

// Load parses and validates environment, a list of KEY=value entries as from os.Environ.
func Load(environment []string) (Config, error) {
	cfg, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Config{}, err
	}
	trimEach(cfg.CORSOrigins)
	trimEach(cfg.TrustedProxies)
	if err := cfg.validate(); err != nil {
		return Config{}, err
	}
	return cfg, nil
}

func (c Config) validate() error {
	if len(strings.TrimSpace(c.JWTSecret)) < minJWTSecretBytes {
		return fmt.Errorf("JWT_SECRET must have at least %d bytes, as from `openssl rand -base64 48`", minJWTSecretBytes)
	}
	if c.BcryptCost < bcrypt.MinCost || c.BcryptCost > bcrypt.MaxCost {
		return fmt.Errorf("BCRYPT_COST must be from %d to %d, got %d", bcrypt.MinCost, bcrypt.MaxCost, c.BcryptCost)
	}
	if c.DatabaseMaxConnections < 1 {
		return fmt.Errorf("DATABASE_MAX_CONNECTIONS must be positive, got %d", c.DatabaseMaxConnections)
	}
	if c.RateLimit.Window < time.Second {
		return fmt.Errorf("RATE_LIMIT_WINDOW must be at least 1s, got %s", c.RateLimit.Window)
	}
	if min(c.RateLimit.PerEmailAndAddress, c.RateLimit.PerEmail, c.RateLimit.PerAddress) < 1 {
		return errors.New("RATE_LIMIT_PER_EMAIL_AND_ADDRESS, RATE_LIMIT_PER_EMAIL and RATE_LIMIT_PER_ADDRESS must be positive")
	}
	for _, origin := range c.CORSOrigins {
		if !isExplicitOrigin(origin) {
			return fmt.Errorf("CORS_ORIGINS must list origins such as https://example.com, got %q", origin)
		}
	}
	for _, prefix := range c.TrustedProxies {
		if _, err := netip.ParsePrefix(prefix); err != nil {
			return fmt.Errorf("TRUSTED_PROXIES must list CIDR prefixes such as 10.0.0.0/8: %w", err)
		}
	}
	return nil
}

func isExplicitOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	return err == nil && origin == parsed.Scheme+"://"+parsed.Host && !strings.Contains(origin, "*")
}

func trimEach(values []string) {
	for i, value := range values {
		values[i] = strings.TrimSpace(value)
	}
}
