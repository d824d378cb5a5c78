package auth

import (
	"context"
	"slices"
	"testing"

	"golang.org/x/crypto/bcrypt"
)

type emptyStore struct{ Store }

func (emptyStore) FindUserByEmail(context.Context, string) (User, error) {
	return User{}, ErrNotFound
}

func TestLogInComparesAFullCostHashForAnUnknownEmail(t *testing.T) {
	t.Parallel()
	service, err := NewService(Options{Store: emptyStore{}, BcryptCost: 5})
	if err != nil {
		t.Fatalf("create service: %v", err)
	}
	var comparedCosts []int
	service.passwords.compareHash = func(hash, _ []byte) error {
		cost, err := bcrypt.Cost(hash)
		comparedCosts = append(comparedCosts, cost)
		return err
	}

	_, _ = service.LogIn(t.Context(), "unknown@example.com", "correct horse")

	if !slices.Equal(comparedCosts, []int{5}) {
		t.Errorf("compared costs = %v, expected [5]", comparedCosts)
	}
}
