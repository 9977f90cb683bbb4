// Package config reads and validates the environment variables.
package config

import (
	"cmp"
	"log/slog"
	"net/mail"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minSecretBytes = 32

// Database holds the settings of the commands that need only PostgreSQL.
type Database struct {
	URL string `env:"DATABASE_URL,notEmpty"`
	// PoolSize limits each of the two connection pools: the general one and the search one.
	PoolSize int `env:"DATABASE_POOL_SIZE" envDefault:"16"`
}

// SMTP holds the mail server's settings.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	TLS      string `env:"SMTP_TLS" envDefault:"mandatory"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// Ride describes the ride-hailing app that the Ride button opens.
type Ride struct {
	Name            string `env:"RIDE_NAME" envDefault:"Uber"`
	URLTemplate     string `env:"RIDE_URL_TEMPLATE" envDefault:"uber://riderequest?pickup=my_location&dropoff[latitude]={lat}&dropoff[longitude]={lng}&dropoff[nickname]={name}"`
	AndroidStoreURL string `env:"RIDE_ANDROID_STORE_URL" envDefault:"https://play.google.com/store/apps/details?id=com.ubercab"`
	IOSStoreURL     string `env:"RIDE_IOS_STORE_URL" envDefault:"https://apps.apple.com/app/id368677368"`
}

// RateLimits holds the adjustable request rates.
type RateLimits struct {
	WritesPerMinute     int `env:"RATE_WRITES_PER_MINUTE" envDefault:"600"`
	UploadsPerHour      int `env:"RATE_UPLOADS_PER_HOUR" envDefault:"200"`
	SignInsPerHourPerIP int `env:"RATE_SIGN_INS_PER_HOUR_PER_IP" envDefault:"600"`
}

// Config holds the settings of the serve command.
type Config struct {
	Database        Database
	SMTP            SMTP
	Ride            Ride
	RateLimits      RateLimits
	RedisURL        string     `env:"REDIS_URL,notEmpty"`
	RedisKeyPrefix  string     `env:"REDIS_KEY_PREFIX" envDefault:"dorobar"`
	HTTPAddr        string     `env:"HTTP_ADDR" envDefault:"127.0.0.1:4000"`
	MetricsAddr     string     `env:"METRICS_ADDR"`
	PublicURL       string     `env:"PUBLIC_URL,notEmpty"`
	ContactEmail    string     `env:"CONTACT_EMAIL"`
	JWTSecret       string     `env:"JWT_SECRET,notEmpty"`
	MediaStorageURL string     `env:"MEDIA_STORAGE_URL,notEmpty"`
	TrustedProxies  []string   `env:"TRUSTED_PROXIES"`
	AllowedOrigins  []string   `env:"ALLOWED_ORIGINS"`
	LogLevel        slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// LoadDatabase reads the database settings from environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	settings, err := env.ParseAsWithOptions[Database](env.Options{Environment: environment})
	if err != nil {
		return Database{}, nameParseErrors(err)
	}
	return settings, settings.validate()
}

// Load reads all settings from environment. Its error names each invalid variable.
func Load(environment map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, nameParseErrors(err)
	}
	settings.PublicURL = trimAddress(settings.PublicURL)
	// validate reports an address that does not parse.
	if contact, err := mail.ParseAddress(cmp.Or(settings.ContactEmail, settings.SMTP.From)); err == nil {
		settings.ContactEmail = contact.Address
	}
	for _, addresses := range [][]string{settings.TrustedProxies, settings.AllowedOrigins} {
		for index, address := range addresses {
			addresses[index] = trimAddress(address)
		}
	}
	return settings, settings.validate()
}

func trimAddress(address string) string {
	return strings.TrimRight(strings.TrimSpace(address), "/")
}
