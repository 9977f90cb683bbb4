package operations_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dorobar.app/server/internal/testutil"
)

func TestEveryRoleGetsItsExpectedStatus(t *testing.T) {
	server := testutil.StartServer(t)
	for _, current := range listOperations(t) {
		t.Run(current.OperationID, func(t *testing.T) {
			var f fixture
			var validInput input
			needsResources := true
			for roleIndex, roleName := range roleNames {
				if needsResources {
					f = createFixture(t, server)
					validInput = current.prepareInput(f)
				}

				response := sendRequest(request{current, validInput, f.listCallers()[roleIndex]})

				assert.Equal(t, current.statuses[roleIndex], response.Status, "as %s: %.300s", roleName, response.Body)
				needsResources = current.isWrite() && isSuccess(response.Status)
			}
		})
	}
}

func TestInvalidTokenGetsStatusOfVisitor(t *testing.T) {
	server := testutil.StartServer(t)
	for _, current := range prepareEveryRequest(t, server) {
		current.caller = server.Visitor.WithToken("invalid")

		assert.Equal(t, current.statuses[0], sendRequest(current).Status, current.OperationID)
	}
}
