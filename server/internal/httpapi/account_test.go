package httpapi_test

import (
	"net/http"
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

func TestDeleteAccountRemovesEveryRow(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	coach := server.signUp(coachEmail)
	coach.pushChanges(buildRecordOfEachType()...)
	server.requestResetCode()
	assertEqual(t, len(server.countRowsByTable()), 12)

	coach.deleteAccount(coachPassword).requireStatus(http.StatusNoContent)

	assertEqual(t, server.countRowsByTable(), map[string]int{})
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
