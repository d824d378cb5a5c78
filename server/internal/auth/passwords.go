package auth

import (
	"crypto/rand"
	"fmt"

	"golang.org/x/crypto/bcrypt"
)

const bcryptMaxBytes = 72

type passwordHasher struct {
	cost        int
	compareHash func(hash, password []byte) error
	// dummyHash is compared for an unknown email, so that it takes as long as a wrong password.
	dummyHash string
}

func newPasswordHasher(cost int) (passwordHasher, error) {
	dummyHash, err := passwordHasher{cost: cost}.hashPassword(rand.Text())
	return passwordHasher{cost: cost, compareHash: bcrypt.CompareHashAndPassword, dummyHash: dummyHash}, err
}

func (h passwordHasher) hashPassword(password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), h.cost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// verifyPassword checks the length itself, because bcrypt compares only the first 72 bytes.
func (h passwordHasher) verifyPassword(hash, password string) bool {
	err := h.compareHash([]byte(hash), []byte(password))
	return err == nil && len(password) <= bcryptMaxBytes
}
