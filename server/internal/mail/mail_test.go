package mail_test

import (
	"net"
	"net/textproto"
	"slices"
	"strings"
	"testing"
	"time"

	"airmark/server/internal/config"
	"airmark/server/internal/mail"
)

// startSMTPServer accepts one connection, without TLS, and returns the lines of its message.
func startSMTPServer(t *testing.T, tlsMode string) (config.SMTP, <-chan []string) {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	if err != nil {
		t.Fatalf("listen: %v", err)
	}
	t.Cleanup(func() { _ = listener.Close() })

	messages := make(chan []string, 1)
	go func() {
		if conn, err := listener.Accept(); err == nil {
			serveSMTP(textproto.NewConn(conn), messages)
		}
	}()
	port := listener.Addr().(*net.TCPAddr).Port
	return config.SMTP{Host: "127.0.0.1", Port: port, TLS: tlsMode, From: "Airmark <no-reply@example.com>"}, messages
}

func serveSMTP(conn *textproto.Conn, messages chan<- []string) {
	defer conn.Close()
	_ = conn.PrintfLine("220 ready")
	for {
		command, err := conn.ReadLine()
		if err != nil || command == "QUIT" {
			_ = conn.PrintfLine("221 closing")
			return
		}
		if command == "DATA" {
			_ = conn.PrintfLine("354 start input")
			lines, _ := conn.ReadDotLines()
			messages <- lines
		}
		_ = conn.PrintfLine("250 ok")
	}
}

func sendResetCode(t *testing.T, cfg config.SMTP) error {
	t.Helper()
	sender, err := mail.NewSender(cfg)
	if err != nil {
		t.Fatalf("create sender: %v", err)
	}
	return sender.SendResetCode(t.Context(), "coach@example.com", "042917", 10*time.Minute)
}

func TestResetMailHasTheRecipientCodeAndLifetime(t *testing.T) {
	t.Parallel()
	cfg, messages := startSMTPServer(t, "none")

	if err := sendResetCode(t, cfg); err != nil {
		t.Fatalf("send reset code: %v", err)
	}

	lines := <-messages
	for _, expected := range []string{"To: <coach@example.com>", "042917", "It works once, for the next 10 minutes."} {
		if !slices.Contains(lines, expected) {
			t.Errorf("message lacks the line %q:\n%s", expected, strings.Join(lines, "\n"))
		}
	}
}

func TestTLSModesSendNothingInPlaintext(t *testing.T) {
	t.Parallel()
	for _, tlsMode := range []string{"starttls", "implicit"} {
		t.Run(tlsMode, func(t *testing.T) {
			t.Parallel()
			cfg, messages := startSMTPServer(t, tlsMode)

			err := sendResetCode(t, cfg)

			if err == nil || len(messages) != 0 {
				t.Errorf("error = %v, message count = %d; expected an error and no message", err, len(messages))
			}
		})
	}
}

func TestNewSenderNamesTheInvalidSetting(t *testing.T) {
	t.Parallel()
	configsByVariable := map[string]config.SMTP{
		"SMTP_TLS":  {Host: "localhost", Port: 587, TLS: "optional", From: "no-reply@example.com"},
		"SMTP_FROM": {Host: "localhost", Port: 587, TLS: "starttls", From: "Airmark"},
	}
	for variable, cfg := range configsByVariable {
		if _, err := mail.NewSender(cfg); err == nil || !strings.Contains(err.Error(), variable) {
			t.Errorf("error = %v, expected one that names %s", err, variable)
		}
	}
}
