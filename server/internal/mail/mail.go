// Package mail sends the server's email over SMTP.
package mail

import (
	"context"
	"fmt"
	netmail "net/mail"
	"time"

	gomail "github.com/wneessen/go-mail"

	"airmark/server/internal/config"
)

const resetSubject = "Your Airmark reset code"

// The code has its own line, because quoted-printable wrapping could split it otherwise.
const resetBodyFormat = `Enter this code in Airmark to choose a new password:

%s

It works once, for the next %.0f minutes.
If you didn't ask for it, ignore this email. Your password is unchanged.
`

// Sender delivers mail through one SMTP server.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender validates cfg. It does not connect.
func NewSender(cfg config.SMTP) (*Sender, error) {
	if _, err := netmail.ParseAddress(cfg.From); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM %q: %w", cfg.From, err)
	}
	tlsOption, err := selectTLSOption(cfg.TLS)
	if err != nil {
		return nil, err
	}
	options := []gomail.Option{gomail.WithPort(cfg.Port), tlsOption}
	if cfg.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(cfg.Username),
			gomail.WithPassword(cfg.Password),
		)
	}
	client, err := gomail.NewClient(cfg.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Sender{client: client, from: cfg.From}, nil
}

// SendResetCode emails a password reset code that expires after lifetime.
func (s *Sender) SendResetCode(ctx context.Context, recipient, code string, lifetime time.Duration) error {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := message.From(s.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := message.To(recipient); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	message.Subject(resetSubject)
	message.SetBodyString(gomail.TypeTextPlain, fmt.Sprintf(resetBodyFormat, code, lifetime.Minutes()))
	if err := s.client.DialAndSendWithContext(ctx, message); err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}

func selectTLSOption(mode string) (gomail.Option, error) {
	switch mode {
	case "starttls":
		return gomail.WithTLSPolicy(gomail.TLSMandatory), nil
	case "implicit":
		return gomail.WithSSL(), nil
	case "none":
		return gomail.WithTLSPolicy(gomail.NoTLS), nil
	default:
		return nil, fmt.Errorf("SMTP_TLS must be starttls, implicit or none, got %q", mode)
	}
}
