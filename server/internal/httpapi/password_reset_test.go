package httpapi_test

import (
	"errors"
	"net/http"
	"regexp"
	"strings"
	"sync"
	"testing"
	"time"

	"airmark/server/internal/api"
)

func (s *testServer) postResetRequest(email string) response {
	s.t.Helper()
	return s.post("/auth/password-reset", object{"email": email})
}

// requestResetCode returns the code that is mailed to coachEmail.
func (s *testServer) requestResetCode() string {
	s.t.Helper()
	previousCount := len(s.listSentMail())
	s.postResetRequest(coachEmail).requireStatus(http.StatusAccepted)
	sent := s.listSentMail()
	if len(sent) != previousCount+1 {
		s.t.Fatalf("sent mail count = %d, expected %d", len(sent), previousCount+1)
	}
	return sent[previousCount].code
}

func (s *testServer) postResetCode(email, code string) response {
	s.t.Helper()
	return s.post("/auth/password-reset/confirm", object{"email": email, "code": code, "newPassword": newPassword})
}

func TestResetRequestMailsTheAccountsAddress(t *testing.T) {
	t.Parallel()
	server := startServerWithCoach(t)

	server.postResetRequest(" Coach@Example.com").requireStatus(http.StatusAccepted)

	assertEqual(t, server.listSentMail()[0].recipient, "coach@example.com")
}

func TestResetCodeHasSixDigits(t *testing.T) {
	t.Parallel()

	code := startServerWithCoach(t).requestResetCode()

	if !regexp.MustCompile(`^\d{6}$`).MatchString(code) {
		t.Errorf("code = %q, expected six digits", code)
	}
}

func TestResetRequestForAnUnknownEmailIsAcceptedWithoutMail(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	server.postResetRequest(otherEmail).requireStatus(http.StatusAccepted)

	assertEqual(t, len(server.listSentMail()), 0)
}

func TestResetRequestRespondsWhileTheMailerIsBlocked(t *testing.T) {
	t.Parallel()
	server := startServerWithCoach(t)
	server.mailer.mutex.Lock()
	defer server.mailer.mutex.Unlock()

	server.postResetRequest(coachEmail).requireStatus(http.StatusAccepted)
}

func TestMailerFailureIsLogged(t *testing.T) {
	t.Parallel()
	server := startServerWithCoach(t)
	server.mailer.err = errors.New("relay refused the message")

	server.requestResetCode()

	if logs := server.logs.String(); !strings.Contains(logs, "relay refused the message") {
		t.Errorf("logs lack the mailer's error:\n%s", logs)
	}
}

func TestResetReplacesThePassword(t *testing.T) {
	t.Parallel()
	server := startServerWithCoach(t)

	server.postResetCode(coachEmail, server.requestResetCode()).requireStatus(http.StatusOK)

	server.postLogin(coachEmail, coachPassword).requireStatus(http.StatusUnauthorized)
	server.postLogin(coachEmail, newPassword).requireStatus(http.StatusOK)
}

func TestResetReplacesEveryAuthSessionWithANewOne(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	oldPhone := server.signUp(coachEmail)

	login := decodeResponse[api.AuthResponse](server.postResetCode(coachEmail, server.requestResetCode()), http.StatusOK)

	server.postEmptySync(oldPhone.Token).requireStatus(http.StatusUnauthorized)
	server.postEmptySync(login.Token).requireStatus(http.StatusOK)
}

func TestResetRefusesAShortPassword(t *testing.T) {
	t.Parallel()
	server := startServerWithCoach(t)
	code := server.requestResetCode()

	result := server.post("/auth/password-reset/confirm", object{"email": coachEmail, "code": code, "newPassword": "short"})

	body := result.requireError(http.StatusBadRequest, "invalid_request")
	assertEqual(t, body.Message, "newPassword must have a length of at least 8")
}

func TestResetIgnoresWhitespaceInTheCode(t *testing.T) {
	t.Parallel()
	server := startServerWithCoach(t)
	code := server.requestResetCode()

	server.postResetCode(coachEmail, " "+code[:3]+" "+code[3:]+"\n").requireStatus(http.StatusOK)
}

func TestResetCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := startServerWithCoach(t)
	code := server.requestResetCode()
	server.postResetCode(coachEmail, code).requireStatus(http.StatusOK)

	server.postResetCode(coachEmail, code).requireError(http.StatusForbidden, "reset_code_invalid")
}

func TestResetCodeLasts10Minutes(t *testing.T) {
	t.Parallel()
	expectedStatusByAge := map[time.Duration]int{
		10*time.Minute - time.Second: http.StatusOK,
		10 * time.Minute:             http.StatusForbidden,
	}
	for age, expectedStatus := range expectedStatusByAge {
		t.Run(age.String(), func(t *testing.T) {
			t.Parallel()
			server := startServerWithCoach(t)
			code := server.requestResetCode()

			server.clock.advanceBy(age)

			server.postResetCode(coachEmail, code).requireStatus(expectedStatus)
		})
	}
}

func TestResetCodeAllowsFiveAttempts(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ wrongAttemptCount, expectedStatus int }{
		"fifth attempt": {4, http.StatusOK},
		"sixth attempt": {5, http.StatusForbidden},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := startServerWithCoach(t)
			code := server.requestResetCode()

			var attempts sync.WaitGroup
			for range testCase.wrongAttemptCount {
				attempts.Go(func() { assertEqual(t, server.postResetCode(coachEmail, "wrong").status, http.StatusForbidden) })
			}
			attempts.Wait()

			server.postResetCode(coachEmail, code).requireStatus(testCase.expectedStatus)
		})
	}
}

func TestNewResetCodeInvalidatesThePreviousOne(t *testing.T) {
	t.Parallel()
	server := startServerWithCoach(t)
	previousCode := server.requestResetCode()

	server.requestResetCode()

	server.postResetCode(coachEmail, previousCode).requireError(http.StatusForbidden, "reset_code_invalid")
}

func TestNewResetCodeKeepsTheCodesOfOtherAccounts(t *testing.T) {
	t.Parallel()
	server := startServerWithCoach(t)
	server.signUp(otherEmail)
	code := server.requestResetCode()

	server.postResetRequest(otherEmail)
	server.auth.WaitForBackgroundTasks()

	server.postResetCode(coachEmail, code).requireStatus(http.StatusOK)
}

func TestChangePasswordInvalidatesTheResetCode(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	coach := server.signUp(coachEmail)
	code := server.requestResetCode()

	coach.postPasswordChange(coachPassword, newPassword).requireStatus(http.StatusNoContent)

	server.postResetCode(coachEmail, code).requireError(http.StatusForbidden, "reset_code_invalid")
}

func TestResetCodeIsRefusedForAnotherAccount(t *testing.T) {
	t.Parallel()
	server := startServerWithCoach(t)
	server.signUp(otherEmail)

	server.postResetCode(otherEmail, server.requestResetCode()).requireError(http.StatusForbidden, "reset_code_invalid")
}

func TestResetAnswersAnUnknownEmailLikeAWrongCode(t *testing.T) {
	t.Parallel()

	startServer(t).postResetCode(otherEmail, "123456").requireError(http.StatusForbidden, "reset_code_invalid")
}

func TestAccountGetsFiveResetCodesADayAcrossInstances(t *testing.T) {
	t.Parallel()
	firstServer := startServerWithCoach(t)
	secondServer := startServerOnDatabase(t, firstServer.databaseURL)

	for range 4 {
		firstServer.postResetRequest(coachEmail).requireStatus(http.StatusAccepted)
		secondServer.postResetRequest(coachEmail).requireStatus(http.StatusAccepted)
	}

	assertEqual(t, len(firstServer.listSentMail())+len(secondServer.listSentMail()), 5)
}

func TestResetQuotaRenewsAfter24Hours(t *testing.T) {
	t.Parallel()
	server := startServerWithCoach(t)
	for range 5 {
		server.requestResetCode()
	}

	server.clock.advanceBy(day - time.Second)
	server.postResetRequest(coachEmail)
	assertEqual(t, len(server.listSentMail()), 5)
	server.clock.advanceBy(time.Second)
	server.postResetRequest(coachEmail)
	assertEqual(t, len(server.listSentMail()), 6)
}
