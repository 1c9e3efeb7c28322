"""Valserena, the fictional town that development and the end-to-end tests import."""
