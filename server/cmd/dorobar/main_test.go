package main

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dorobar.app/server/internal/localtime"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

const addCityCommandLine = "city add Tehran --timezone Asia/Tehran --country ir --calendar persian"

type commandResult struct {
	stdout string
	stderr string
	err    error
}

// runCommand runs the space-separated commandLine followed by extraArgs.
func runCommand(t *testing.T, commandLine string, extraArgs ...string) commandResult {
	var stdout, stderr strings.Builder
	command := newRootCommand()
	command.SetArgs(append(strings.Fields(commandLine), extraArgs...))
	command.SetOut(&stdout)
	command.SetErr(&stderr)
	err := command.ExecuteContext(t.Context())
	return commandResult{stdout: stdout.String(), stderr: stderr.String(), err: err}
}

func setUpDatabase(t *testing.T) *gorm.DB {
	databaseURL := testutil.CreateDatabase(t)
	t.Setenv("DATABASE_URL", databaseURL)
	return testutil.OpenDatabase(t, databaseURL)
}

func setUpUnmigratedDatabase(t *testing.T) {
	require.NoError(t, setUpDatabase(t).Exec("DROP SCHEMA public CASCADE; CREATE SCHEMA public").Error)
}

func setUpCity(t *testing.T) *gorm.DB {
	db := setUpDatabase(t)
	require.NoError(t, runCommand(t, addCityCommandLine).err)
	return db
}

func TestMigrateAppliesEachMigrationOnce(t *testing.T) {
	setUpUnmigratedDatabase(t)

	first, second := runCommand(t, "migrate"), runCommand(t, "migrate")

	assert.Regexp(t, `^Applied [1-9]\d* migrations`, first.stdout)
	assert.Equal(t, commandResult{stdout: "Applied 0 migrations.\n"}, second)
}

func TestAdminCommandRequiresAMigratedDatabase(t *testing.T) {
	setUpUnmigratedDatabase(t)

	assert.ErrorContains(t, runCommand(t, addCityCommandLine).err, `run "dorobar migrate"`)
}

func TestServeNamesEachInvalidVariableWithoutItsValue(t *testing.T) {
	const invalidValue = "hunter2"
	variables := []string{"DATABASE_URL", "REDIS_URL", "PUBLIC_URL", "JWT_SECRET", "MEDIA_STORAGE_URL", "SMTP_TLS", "MAIL_FROM"}
	t.Setenv("SMTP_HOST", "127.0.0.1")
	for _, variable := range variables {
		t.Setenv(variable, invalidValue)
	}

	result := runCommand(t, "serve")

	for _, variable := range variables {
		assert.ErrorContains(t, result.err, variable+": expected")
	}
	assert.NotContains(t, result.stderr, invalidValue)
}

func TestRepeatedCityAddSetsThePersianName(t *testing.T) {
	db := setUpCity(t)

	require.NoError(t, runCommand(t, addCityCommandLine+" --name-fa تهران").err)

	var cities []model.City
	require.NoError(t, db.Omit("id").Find(&cities).Error)
	assert.Equal(t, []model.City{
		{Name: "Tehran", NameFa: new("تهران"), Timezone: "Asia/Tehran", CountryCode: "IR", Calendar: localtime.Persian},
	}, cities)
}

func TestInvalidCommandLineNamesTheCause(t *testing.T) {
	setUpCity(t)

	for commandLine, expected := range map[string]string{
		"city add Yazd --country IR":                                         `"timezone" not set`,
		"city add Yazd --timezone Asia/Yazd --country IR":                    `unknown time zone "Asia/Yazd"`,
		"city add Yazd --timezone Asia/Tehran --country Iran":                `unknown country "Iran"`,
		"city add Yazd --timezone Asia/Tehran --country IR --calendar lunar": `unknown calendar "lunar"`,
		"city add TEHRAN --timezone Europe/Monaco --country MC":              "already exists with time zone Asia/Tehran",
		"import shops":                                       `unknown command "shops"`,
		"import places missing.csv":                          `"city" not set`,
		"import places missing.csv --city Yazd":              `unknown city "Yazd"`,
		"import places missing.csv --city Tehran":            "open missing.csv",
		"import stops missing.txt --city Tehran --kind tram": `unknown stop kind "tram"`,
		"account delete sara@dorobar.test":                   "no account has the address",
		"moderator add sara":                                 "expected an address",
	} {
		result := runCommand(t, commandLine)

		assert.ErrorContains(t, result.err, expected)
		assert.Empty(t, result.stdout, commandLine)
	}
}

func TestImportOSMPrintsProgressToStderrAndCountsToStdout(t *testing.T) {
	setUpCity(t)
	var file testutil.OSMFile
	boundaryID := file.AddBoundary(testutil.Origin, 0.01, "admin_level=11", "name=Vanak")
	file.AddNode(testutil.Origin, "amenity=cafe", "name=Inside")
	file.AddNode(testutil.MoveNorth(2000), "amenity=cafe", "name=Outside")
	path := testutil.WriteImportFile(t, file.Encode())

	result := runCommand(t, fmt.Sprint("import osm --city tehran --neighborhood-level 11 --boundary-relation ", boundaryID), path)

	assert.Equal(t, commandResult{
		stderr: "Reading " + path + "\nImporting places: 1\n",
		stdout: "Neighborhoods: 1 created, 0 updated, 0 unchanged, 0 skipped\n" +
			"Places: 1 created, 0 updated, 0 unchanged, 1 skipped\n" +
			"  outside the boundary relation: 1\n",
	}, result)
}

func TestCityLaunchesFromGeoJSONCSVAndGTFS(t *testing.T) {
	setUpCity(t)
	boundaries := testutil.EncodeGeoJSON(t, testutil.BuildNamedFeature("Vanak", testutil.BuildSquare(testutil.Origin, 0.01)))

	for _, step := range []struct{ commandLine, content, expected string }{
		{"import neighborhoods", boundaries, "Neighborhoods: 1 created"},
		{"import places", "name,category,lat,lng\nNarenj,cafe,35.7575,51.41\n", "Places: 1 created"},
		{"import stops --kind bus", "stop_id,stop_name,stop_lat,stop_lon\n1,Park,35.75,51.41\n", "Stops: 1 created"},
	} {
		result := runCommand(t, step.commandLine+" --city Tehran", testutil.WriteImportFile(t, step.content))

		require.NoError(t, result.err)
		assert.Contains(t, result.stdout, step.expected)
	}
}

func TestAccountDeleteDeletesOnlyThatAccountAndItsContributions(t *testing.T) {
	server := testutil.StartServer(t)
	t.Setenv("DATABASE_URL", server.Environment["DATABASE_URL"])
	placeID := server.CreatePlace(model.Place{}).ID
	server.CreateUser(model.User{Email: "sara@dorobar.test"}).CreateReview(placeID, 1)
	server.CreateMember().CreateReview(placeID, 5)

	require.NoError(t, runCommand(t, "account delete Sara@Dorobar.test").err)

	assert.Len(t, testutil.ListRows[model.User](server), 1)
	assert.EqualValues(t, 5, testutil.FindRow[model.Place](server, placeID).RatingAvg)
}

func TestModeratorAddCreatesTheAccount(t *testing.T) {
	db := setUpDatabase(t)

	require.NoError(t, runCommand(t, "moderator add Sara@Dorobar.test").err)

	var moderator model.User
	require.NoError(t, db.Take(&moderator, "email = ?", "sara@dorobar.test").Error)
	assert.Equal(t, model.RoleModerator, moderator.Role)
}
