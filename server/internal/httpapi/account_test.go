package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
)

func (c client) postPasswordChange(currentPassword, password string) response {
	c.server.t.Helper()
	return c.send(http.MethodPost, "/account/password", object{"currentPassword": currentPassword, "newPassword": password})
}

func (c client) deleteAccount(password string) response {
	c.server.t.Helper()
	return c.send(http.MethodDelete, "/account", object{"password": password})
}

func (s *testServer) getAccountStatus(accountID string) object {
	s.t.Helper()
	return decodeResponse[object](s.post("/account/status", object{"accountId": accountID}), http.StatusOK)
}

func TestChangePasswordReplacesThePassword(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	server.signUp(coachEmail).postPasswordChange(coachPassword, newPassword).requireStatus(http.StatusNoContent)

	server.postLogin(coachEmail, coachPassword).requireStatus(http.StatusUnauthorized)
	server.postLogin(coachEmail, newPassword).requireStatus(http.StatusOK)
}

func TestChangePasswordEndsOnlyTheOtherAuthSessions(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	firstPhone := server.signUp(coachEmail)
	secondPhone := server.logInAsCoach()

	firstPhone.postPasswordChange(coachPassword, newPassword).requireStatus(http.StatusNoContent)

	server.postEmptySync(firstPhone.Token).requireStatus(http.StatusOK)
	server.postEmptySync(secondPhone.Token).requireStatus(http.StatusUnauthorized)
}

func TestChangePasswordKeepsTheAuthSessionsOfOtherAccounts(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	otherCoach := server.signUp(otherEmail)

	server.signUp(coachEmail).postPasswordChange(coachPassword, newPassword).requireStatus(http.StatusNoContent)

	server.postEmptySync(otherCoach.Token).requireStatus(http.StatusOK)
}

func TestChangePasswordAnswersAWrongPasswordWith403(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)

	coach.postPasswordChange("wrong password", newPassword).requireError(http.StatusForbidden, "wrong_password")
}

func TestChangePasswordRefusesAShortPassword(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)

	body := coach.postPasswordChange(coachPassword, "short").requireError(http.StatusBadRequest, "invalid_request")

	assertEqual(t, body.Message, "newPassword must have a length of at least 8")
}

func TestDeleteAccountLeavesOnlyTheRecordOfTheDeletion(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	coach := server.signUp(coachEmail)
	coach.pushChanges(buildRecordOfEachType()...)
	server.requestResetCode()
	assertEqual(t, len(server.countRowsByTable()), 12)

	coach.deleteAccount(coachPassword).requireStatus(http.StatusNoContent)

	assertEqual(t, server.countRowsByTable(), map[string]int{"account_deletions": 1})
}

func TestDeleteAccountKeepsOtherAccountsRecords(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	otherCoach := server.signUp(otherEmail)
	roster := buildRoster()
	otherCoach.pushChanges(roster)

	server.signUp(coachEmail).deleteAccount(coachPassword).requireStatus(http.StatusNoContent)

	assertEqual(t, otherCoach.pullChanges(), []object{roster})
}

func TestDeleteAccountAnswersAWrongPasswordWith403(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)

	coach.deleteAccount("wrong password").requireError(http.StatusForbidden, "wrong_password")
}

func TestDeleteAccountKeepsTheAccountAfterAWrongPassword(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	server.signUp(coachEmail).deleteAccount("wrong password")

	server.postLogin(coachEmail, coachPassword).requireStatus(http.StatusOK)
}

func TestDeleteAccountLogsTheAccountID(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	coach := server.signUp(coachEmail)

	coach.deleteAccount(coachPassword).requireStatus(http.StatusNoContent)

	expected := `"msg":"account deleted","account_id":"` + coach.User.ID + `"`
	if logs := server.logs.String(); !strings.Contains(logs, expected) {
		t.Errorf("logs lack %s:\n%s", expected, logs)
	}
}

func TestStatusOfADeletedAccountHasTheDeletionTime(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	coach := server.signUp(coachEmail)

	coach.deleteAccount(coachPassword).requireStatus(http.StatusNoContent)

	assertEqual(t, server.getAccountStatus(coach.User.ID), object{"deletedAt": "2026-03-02T15:00:00Z"})
}

func TestStatusIgnoresTheDeletionOfAnotherAccount(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	coach := server.signUp(coachEmail)

	server.signUp(otherEmail).deleteAccount(coachPassword).requireStatus(http.StatusNoContent)

	assertEqual(t, server.getAccountStatus(coach.User.ID), object{"deletedAt": nil})
}

func TestAccountThatARestoreDroppedIsNotReportedAsDeleted(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	restoreBackup := server.createBackup()
	coach := server.signUp(coachEmail)

	restoreBackup()

	assertEqual(t, server.getAccountStatus(coach.User.ID), object{"deletedAt": nil})
}
