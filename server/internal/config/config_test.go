package config_test

import (
	"maps"
	"os"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/config"
)

func buildEnvironment(overrides map[string]string) map[string]string {
	environment := map[string]string{
		"DATABASE_URL":      "postgres://dorobar@localhost/dorobar",
		"REDIS_URL":         "redis://localhost",
		"PUBLIC_URL":        "https://dorobar.test/",
		"JWT_SECRET":        strings.Repeat("s", 32),
		"MEDIA_STORAGE_URL": "file:///var/lib/dorobar",
		"SMTP_HOST":         "smtp.dorobar.test",
		"MAIL_FROM":         "Dorobar <hello@dorobar.test>",
	}
	maps.Copy(environment, overrides)
	return environment
}

func TestDefaultsAreSafe(t *testing.T) {
	settings, err := config.Load(buildEnvironment(nil))

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:4000", settings.HTTPAddr)
	assert.Equal(t, "mandatory", settings.SMTP.TLS)
	assert.Empty(t, settings.MetricsAddr)
	assert.Empty(t, settings.TrustedProxies)
}

func TestURLsAndListsAreNormalized(t *testing.T) {
	settings, err := config.Load(buildEnvironment(map[string]string{
		"TRUSTED_PROXIES": "192.0.2.1, 192.0.2.128/25", "ALLOWED_ORIGINS": "https://a.test/, https://b.test",
	}))

	require.NoError(t, err)
	assert.Equal(t, "https://dorobar.test", settings.PublicURL)
	assert.Equal(t, []string{"192.0.2.1", "192.0.2.128/25"}, settings.TrustedProxies)
	assert.Equal(t, []string{"https://a.test", "https://b.test"}, settings.AllowedOrigins)
}

func TestErrorNamesEveryMissingAndUnparsableVariable(t *testing.T) {
	unparsableValues := map[string]string{
		"DATABASE_POOL_SIZE": "x", "SMTP_PORT": "x", "LOG_LEVEL": "x",
		"RATE_WRITES_PER_MINUTE": "x", "RATE_UPLOADS_PER_HOUR": "x", "RATE_SIGN_INS_PER_HOUR_PER_IP": "x",
	}

	_, err := config.Load(unparsableValues)

	for variable := range buildEnvironment(unparsableValues) {
		assert.ErrorContains(t, err, variable)
	}
}

func TestErrorNamesInvalidVariable(t *testing.T) {
	for _, assignment := range []string{
		"DATABASE_URL=mysql://localhost", "DATABASE_POOL_SIZE=1", "REDIS_URL=localhost:6379", "JWT_SECRET=short",
		"PUBLIC_URL=dorobar.test", "PUBLIC_URL=https://", "MEDIA_STORAGE_URL=/var/media", "MEDIA_STORAGE_URL=file://var/media",
		"HTTP_ADDR=4000", "METRICS_ADDR=9090", "SMTP_PORT=70000", "SMTP_TLS=optional", "MAIL_FROM=Dorobar", "CONTACT_EMAIL=Dorobar",
		"ALLOWED_ORIGINS=*", "RATE_WRITES_PER_MINUTE=0", "RATE_UPLOADS_PER_HOUR=0", "RATE_SIGN_INS_PER_HOUR_PER_IP=-1",
	} {
		variable, value, _ := strings.Cut(assignment, "=")

		_, err := config.Load(buildEnvironment(map[string]string{variable: value}))

		assert.ErrorContains(t, err, variable+": expected", assignment)
	}
}

func TestErrorOmitsSecrets(t *testing.T) {
	_, err := config.Load(buildEnvironment(map[string]string{"DATABASE_URL": "postgres://user:p4ssword@bad host", "JWT_SECRET": "p4ssword"}))

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "p4ssword")
}

func TestDatabaseCommandsNeedOnlyDatabaseURL(t *testing.T) {
	_, err := config.LoadDatabase(map[string]string{"DATABASE_URL": "postgres:///dorobar"})

	assert.NoError(t, err)
}

func TestEnvExampleListsEveryVariableWithItsDefault(t *testing.T) {
	example, err := os.ReadFile("../../../.env.example")
	require.NoError(t, err)
	variables, err := env.GetFieldParams(&config.Config{})
	require.NoError(t, err)
	require.NotEmpty(t, variables)

	for _, variable := range variables {
		expected := "\n#" + variable.Key + "=" + variable.DefaultValue + "\n"
		if variable.NotEmpty {
			expected = "\n" + variable.Key + "="
		}
		assert.Contains(t, string(example), expected)
	}
}
