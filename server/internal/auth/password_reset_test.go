package auth

import (
	"bytes"
	"testing"
)

func TestResetCodeHashDependsOnTheSecret(t *testing.T) {
	t.Parallel()
	firstService, secondService := Service{secret: []byte("first")}, Service{secret: []byte("second")}

	firstHash, secondHash := firstService.hashResetCode("042917"), secondService.hashResetCode("042917")

	if bytes.Equal(firstHash, secondHash) {
		t.Errorf("hash = %x under both secrets, expected different hashes", firstHash)
	}
}
