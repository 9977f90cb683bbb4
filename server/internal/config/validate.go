package config

import (
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/url"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
)

// parsedVariables maps each non-string field to its variable, which env.ParseError omits.
var parsedVariables = map[string]string{
	"PoolSize":            "DATABASE_POOL_SIZE",
	"Port":                "SMTP_PORT",
	"WritesPerMinute":     "RATE_WRITES_PER_MINUTE",
	"UploadsPerHour":      "RATE_UPLOADS_PER_HOUR",
	"SignInsPerHourPerIP": "RATE_SIGN_INS_PER_HOUR_PER_IP",
	"LogLevel":            "LOG_LEVEL",
}

func nameParseErrors(err error) error {
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return err
	}
	for index, cause := range aggregate.Errors {
		if parseError, ok := errors.AsType[env.ParseError](cause); ok {
			aggregate.Errors[index] = fmt.Errorf("%s: %w", parsedVariables[parseError.Name], parseError.Err)
		}
	}
	return errors.Join(aggregate.Errors...)
}

func (d Database) validate() error {
	return errors.Join(
		checkURL("DATABASE_URL", d.URL, "postgres", "postgresql"),
		checkCondition("DATABASE_POOL_SIZE", d.PoolSize >= 2, "2 or more"),
	)
}

func (c Config) validate() error {
	validationErrors := []error{
		c.Database.validate(),
		checkURL("REDIS_URL", c.RedisURL, "redis", "rediss", "unix"),
		checkURL("PUBLIC_URL", c.PublicURL, "https", "http"),
		checkURL("MEDIA_STORAGE_URL", c.MediaStorageURL, "file", "s3"),
		checkCondition("HTTP_ADDR", isHostPort(c.HTTPAddr), "host:port"),
		checkCondition("METRICS_ADDR", c.MetricsAddr == "" || isHostPort(c.MetricsAddr), "host:port"),
		checkCondition("JWT_SECRET", len(c.JWTSecret) >= minSecretBytes, fmt.Sprintf("%d bytes or more", minSecretBytes)),
		checkCondition("SMTP_PORT", c.SMTP.Port >= 1 && c.SMTP.Port <= 65535, "1 to 65535"),
		checkCondition("SMTP_TLS", c.SMTP.TLS == "mandatory" || c.SMTP.TLS == "none", "mandatory or none"),
		checkCondition("MAIL_FROM", isEmailAddress(c.SMTP.From), "an email address"),
		checkCondition("CONTACT_EMAIL", c.ContactEmail == "" || isEmailAddress(c.ContactEmail), "an email address"),
		checkCondition("RATE_WRITES_PER_MINUTE", c.RateLimits.WritesPerMinute > 0, "1 or more"),
		checkCondition("RATE_UPLOADS_PER_HOUR", c.RateLimits.UploadsPerHour > 0, "1 or more"),
		checkCondition("RATE_SIGN_INS_PER_HOUR_PER_IP", c.RateLimits.SignInsPerHourPerIP > 0, "1 or more"),
	}
	for _, origin := range c.AllowedOrigins {
		validationErrors = append(validationErrors, checkURL("ALLOWED_ORIGINS", origin, "https", "http"))
	}
	return errors.Join(validationErrors...)
}

// checkCondition leaves the value out of its error because it may hold a password.
func checkCondition(variable string, isValid bool, expected string) error {
	if isValid {
		return nil
	}
	return fmt.Errorf("%s: expected %s", variable, expected)
}

func checkURL(variable, value string, schemes ...string) error {
	parsed, err := url.Parse(value)
	if err != nil || !slices.Contains(schemes, parsed.Scheme) || parsed.Opaque != "" {
		return fmt.Errorf("%s: expected a URL that starts with %s://", variable, strings.Join(schemes, ":// or "))
	}
	switch parsed.Scheme {
	case "http", "https", "s3":
		return checkCondition(variable, parsed.Host != "", "a URL with a host")
	case "file":
		// In file://var/media, "var" is the host, and the directory would be /media.
		return checkCondition(variable, parsed.Host == "", "file:///absolute/directory, with three slashes")
	default:
		return nil
	}
}

func isEmailAddress(address string) bool {
	_, err := mail.ParseAddress(address)
	return err == nil
}

func isHostPort(address string) bool {
	_, _, err := net.SplitHostPort(address)
	return err == nil
}
