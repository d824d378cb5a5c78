package config_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"

	"airmark/server/internal/config"
)

var validSecret = strings.Repeat("s", 32)

func loadConfig(overrides ...string) (config.Config, error) {
	return config.Load(append([]string{"DATABASE_URL=postgres:///airmark", "JWT_SECRET=" + validSecret}, overrides...))
}

func TestLoadAppliesTheDefaults(t *testing.T) {
	t.Parallel()
	expected := config.Config{
		Port:                   8080,
		DatabaseURL:            "postgres:///airmark",
		DatabaseMaxConnections: 10,
		JWTSecret:              validSecret,
		BcryptCost:             12,
		RateLimit:              config.RateLimit{Window: 5 * time.Minute, PerEmailAndAddress: 10, PerEmail: 50, PerAddress: 300},
		SMTP:                   config.SMTP{Host: "localhost", Port: 587, TLS: "starttls", From: "Airmark <no-reply@localhost>"},
	}

	actual, err := loadConfig()

	if diff := cmp.Diff(expected, actual); err != nil || diff != "" {
		t.Errorf("error = %v; mismatch (-expected +actual):\n%s", err, diff)
	}
}

func TestLoadAcceptsSpacesInLists(t *testing.T) {
	t.Parallel()

	actual, err := loadConfig("CORS_ORIGINS=https://a.example, http://localhost:8090", "TRUSTED_PROXIES=10.0.0.0/8, ::1/128")

	expected := []string{"https://a.example", "http://localhost:8090", "10.0.0.0/8", "::1/128"}
	if diff := cmp.Diff(expected, append(actual.CORSOrigins, actual.TrustedProxies...)); err != nil || diff != "" {
		t.Errorf("error = %v; mismatch (-expected +actual):\n%s", err, diff)
	}
}

func TestLoadNamesTheInvalidVariable(t *testing.T) {
	t.Parallel()
	invalidEntries := []string{
		"DATABASE_URL=",
		"JWT_SECRET=",
		"JWT_SECRET=" + strings.Repeat("s", 31),
		"JWT_SECRET=" + strings.Repeat(" ", 32),
		"BCRYPT_COST=3",
		"DATABASE_MAX_CONNECTIONS=0",
		"CORS_ORIGINS=*",
		"CORS_ORIGINS=https://*.example.com",
		"CORS_ORIGINS=https://example.com/",
		"TRUSTED_PROXIES=10.0.0.1",
		"RATE_LIMIT_WINDOW=0s",
		"RATE_LIMIT_PER_ADDRESS=0",
	}
	for _, entry := range invalidEntries {
		t.Run(entry, func(t *testing.T) {
			t.Parallel()
			name, _, _ := strings.Cut(entry, "=")

			_, err := loadConfig(entry)

			if err == nil || !strings.Contains(err.Error(), name) {
				t.Errorf("error = %v, expected one that names %s", err, name)
			}
		})
	}
}
