package main

import (
	"cmp"
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"maps"
	"net/url"
	"os"
	"path/filepath"
	"strconv"
	"strings"

	"github.com/caarlos0/env/v11"

	"dorobar.app/server/dev/localdb"
	"dorobar.app/server/internal/config"
)

// stateDirectory holds the JWT secret and the media. It is relative to the server directory.
const stateDirectory = ".dev"

// Ports before PORT_OFFSET is added.
const (
	serverPort  = 4000
	previewPort = 3000
	consolePort = 3001
)

// rateLimit is high enough that end-to-end tests, which share one address, never reach it.
const rateLimit = "100000"

// loadSettings lets the environment override the defaults, but not the settings that keep
// the server, its mail and its media on this machine. Only DEV_LAN_HOST opens the server
// to the network, for an iPhone, which cannot forward a port over USB.
func loadSettings(target devDatabase, smtpPort int) (config.Config, error) {
	portOffset, err := strconv.Atoi(cmp.Or(os.Getenv("PORT_OFFSET"), "0"))
	if err != nil {
		return config.Config{}, errors.New("PORT_OFFSET: expected an integer")
	}
	jwtSecret, err := loadJWTSecret()
	if err != nil {
		return config.Config{}, err
	}
	publicHost, listenHost := "localhost", "127.0.0.1"
	if lanHost := os.Getenv("DEV_LAN_HOST"); lanHost != "" {
		publicHost, listenHost = lanHost, "0.0.0.0"
	}
	environment := map[string]string{
		"PUBLIC_URL":                    fmt.Sprintf("http://%s:%d", publicHost, serverPort+portOffset),
		"LOG_LEVEL":                     "warn",
		"RATE_WRITES_PER_MINUTE":        rateLimit,
		"RATE_UPLOADS_PER_HOUR":         rateLimit,
		"RATE_SIGN_INS_PER_HOUR_PER_IP": rateLimit,
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	mediaURL := url.URL{Scheme: "file", Path: filepath.ToSlash(target.mediaDirectory)}
	maps.Copy(environment, map[string]string{
		"DATABASE_URL":      target.url,
		"REDIS_URL":         localdb.GetRedisURL(),
		"REDIS_KEY_PREFIX":  target.redisKeyPrefix,
		"HTTP_ADDR":         fmt.Sprintf("%s:%d", listenHost, serverPort+portOffset),
		"ALLOWED_ORIGINS":   formatOrigins(previewPort+portOffset, consolePort+portOffset),
		"JWT_SECRET":        jwtSecret,
		"MEDIA_STORAGE_URL": mediaURL.String(),
		"SMTP_HOST":         "127.0.0.1",
		"SMTP_PORT":         strconv.Itoa(smtpPort),
		"SMTP_TLS":          "none",
		"SMTP_USERNAME":     "",
		"MAIL_FROM":         "Dorobar <hello@dorobar.test>",
	})
	return config.Load(environment)
}

func formatOrigins(ports ...int) string {
	var origins []string
	for _, port := range ports {
		origins = append(origins, fmt.Sprintf("http://localhost:%d", port), fmt.Sprintf("http://127.0.0.1:%d", port))
	}
	return strings.Join(origins, ",")
}

// loadJWTSecret returns the stored secret, which it generates on the first run.
func loadJWTSecret() (string, error) {
	secretPath := filepath.Join(stateDirectory, "jwt-secret")
	if content, err := os.ReadFile(secretPath); !errors.Is(err, fs.ErrNotExist) {
		return string(content), err
	}
	if err := os.MkdirAll(stateDirectory, 0o700); err != nil {
		return "", err
	}
	secret := rand.Text() + rand.Text()
	return secret, os.WriteFile(secretPath, []byte(secret), 0o600)
}
