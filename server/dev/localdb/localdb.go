// Package localdb creates and drops the databases of the dev entry point, the tests and the benchmark.
package localdb

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
)

// Defaults of DATABASE_URL and REDIS_URL outside production.
const (
	defaultDatabaseURL = "postgres://127.0.0.1:5432/dorobar_dev?sslmode=disable"
	defaultRedisURL    = "redis://127.0.0.1:6379"
)

// GetDatabaseURL returns DATABASE_URL, or the address of a local server.
func GetDatabaseURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL)
}

// GetRedisURL returns REDIS_URL, or the address of a local server.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), defaultRedisURL)
}

// Cluster is a connection to the maintenance database of the server at GetDatabaseURL.
type Cluster struct {
	*pgx.Conn
	baseURL url.URL
}

// ConnectCluster returns an error that names DATABASE_URL when the server is unreachable.
func ConnectCluster(ctx context.Context) (*Cluster, error) {
	baseURL, err := url.Parse(GetDatabaseURL())
	if err != nil {
		return nil, errors.New("DATABASE_URL: expected a postgres:// URL")
	}
	cluster := &Cluster{baseURL: *baseURL}
	if cluster.Conn, err = pgx.Connect(ctx, cluster.GetURL("postgres")); err != nil {
		return nil, fmt.Errorf("DATABASE_URL: %s", strings.Join(strings.Fields(err.Error()), " "))
	}
	return cluster, nil
}

// GetDefaultName returns the database name in GetDatabaseURL.
func (c *Cluster) GetDefaultName() string {
	return strings.TrimPrefix(c.baseURL.Path, "/")
}

// GetURL returns the address of the database name on this server.
func (c *Cluster) GetURL(name string) string {
	databaseURL := c.baseURL
	databaseURL.Path = "/" + name
	return databaseURL.String()
}

// HasDatabase reports whether the database name exists.
func (c *Cluster) HasDatabase(ctx context.Context, name string) (bool, error) {
	var exists bool
	err := c.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	return exists, err
}

// CreateDatabase creates name as a copy of templateName, unless it exists.
func (c *Cluster) CreateDatabase(ctx context.Context, name, templateName string) error {
	exists, err := c.HasDatabase(ctx, name)
	if err != nil || exists {
		return err
	}
	_, err = c.Exec(ctx, fmt.Sprintf("CREATE DATABASE %s TEMPLATE %s ENCODING 'UTF8'",
		pgx.Identifier{name}.Sanitize(), pgx.Identifier{templateName}.Sanitize()))
	return err
}

// DropDatabase drops name, if it exists, and ends its connections.
func (c *Cluster) DropDatabase(ctx context.Context, name string) error {
	_, err := c.Exec(ctx, fmt.Sprintf("DROP DATABASE IF EXISTS %s WITH (FORCE)", pgx.Identifier{name}.Sanitize()))
	return err
}
