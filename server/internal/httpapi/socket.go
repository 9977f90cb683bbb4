package httpapi

import (
	"github.com/gin-gonic/gin"

	"dorobar.app/server/internal/apperror"
)

func (s *Server) connectSocket(c *gin.Context) {
	s.writeError(c, apperror.ErrNotFound)
}
