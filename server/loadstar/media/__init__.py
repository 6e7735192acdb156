"""Uploaded photos: conversion, storage, signed URLs and deletion."""
