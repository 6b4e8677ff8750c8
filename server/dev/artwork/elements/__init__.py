"""Drawing functions that several scenes share.

Light comes from the left. Unless stated otherwise, (x, y) is the centre of an object's base.
"""
